import { HANDOVERS } from '@route-manager/core/stop-state';
import { count, someOf } from './grammar';

export const stop = {
  title: (number) => `Stop ${number}`,
  customer: 'Customer',
  phone: 'Phone',
  address: 'Address',
  reference: 'Reference',
  promised: 'Promised',
  call: 'Call',
  items: 'Items',
  itemList: (barcodes) => (barcodes.length > 0 ? someOf(barcodes, 6) : 'No barcodes listed'),
  navigate: 'Navigate',
  navigateInBrowser: 'If no map app opens, copy the address.',
  copyNow: 'Copy',
  copy: 'Copy address',
  copied: 'Address copied',
  checkIn: 'Check in',
  complete: (orders) => (orders > 1 ? `Complete ${orders} orders` : 'Complete'),
  putOff: (number) => `Stop ${number} is now last.`,
  putOffLate: (number, time) => `Stop ${number} is now last. At ${time} it will miss its window.`,
  owed: 'You checked in here by mistake. Ask your dispatcher to reopen this stop.',
  far: (distance) => `You are ${distance} from this door.`,
  wasFar: (distance) => `Recorded ${distance} from the door.`,
  reschedule: 'Reschedule',
  byAnotherDriver: 'Another driver has worked this stop.',
  byOffice: 'Your office recorded this outcome.',
  oldAddress: ({ number, order }) =>
    `The address of stop ${number} was changed before you got to ${order.address}. Call your dispatcher.`,
  gone: 'Your dispatcher took that stop off your route.',
  withdrawn: {
    cancelled: 'Your dispatcher has cancelled this order.',
    postponed: 'Your dispatcher has moved this order to another day.',
    moved: 'Your dispatcher has given this stop to another driver.',
  },
  withdrawnAdvice: 'If you have not handed it over, tap Reschedule.',
  checkedInThere: (name) => `You are checked in at ${name}.`,
  busyElsewhere: (number) => `You are still checked in at stop ${number}. Complete or reschedule it first.`,
  goTo: (number) => `Open stop ${number}`,
  outOfSequence: 'Out of sequence',
  outOfSequenceBody: (number, next) => `Stop ${next} is next on your route. Check in at stop ${number} instead?`,
  checkInHere: 'Check in here',
  laterDay: "Not today's route",
  laterDayBody: (date) => `This stop is planned for ${date}. Check in now?`,
  checkInAnyway: 'Check in anyway',
};

export const mismatch = {
  title: "Scans don't match",
  question: (codes) =>
    codes.length === 1
      ? `${codes[0]} was not scanned. Did you hand it over?`
      : `${codes.length} items were not scanned. Did you hand them over? If only some, tick those.`,
  handedOver: (n) => (n === 1 ? 'Yes, handed over' : 'Yes, all'),
  missing: (n) => `No, ${n} missing`,
  unexpected: (codes) => `Unexpected: ${someOf(codes, 5)}.`,
  effect: 'Your dispatcher will see this.',
  effectOfMissing: 'Your dispatcher will see this. If an item is missing, the customer reads how many came.',
  completeAnyway: 'Complete anyway',
};

export const handover = {
  title: 'Handover',
  idle: 'Who or where',
  summary: ({ to, detail }) => [HANDOVERS[to], detail].filter(Boolean).join(' · '),
  detail: 'Detail for the customer to read (optional)',
  usualDetails: {
    neighbour: ['On the left', 'On the right', 'Opposite', 'Upstairs', 'Downstairs'],
    reception: ['Front desk', 'Mail room', 'Security'],
    safe_place: ['Front door', 'Porch', 'Back door', 'Garage', 'Parcel box'],
  },
  clear: 'Clear handover',
};

export const together = {
  more: (n) => `${n} more at this door`,
  names: (names) => someOf(names, 4),
  offer: 'Hand them over together',
  title: 'Also at this door',
  effect: 'The ticked orders share this handover, its proof and one Complete.',
  items: (n) => count(n, 'item'),
  notes: (text) => `Notes: ${text}`,
  confirm: 'Hand over together',
  alone: 'Only this stop',
  chosen: (n) => `${n} orders together`,
};

export const status = {
  title: 'Status',
  plannedArrival: 'Planned arrival',
  checkInAt: 'Checked in',
  checkOutAt: 'Checked out',
  notYet: 'Not yet',
  reason: 'Reason',
  note: 'Note',
  missing: 'Not handed over',
  proof: 'Proof',
  proofCount: (n) => count(n, 'item'),
};

export const reschedule = {
  title: 'Why reschedule?',
  note: 'Note (optional)',
};

export const scanner = {
  task: 'Scan',
  taskIdle: (n) => (n > 0 ? count(n, 'item') : 'None listed'),
  count: (matched, expected, unexpected = 0) =>
    `${matched} of ${expected} matched${unexpected > 0 ? `, ${unexpected} unexpected` : ''}`,
  torch: 'Torch',
  type: 'Type a code',
  add: 'Add',
  results: { matched: 'Matched', unexpected: 'Unexpected', missing: 'Missing' },
  repeat: (code) => `${code} was already scanned.`,
  takeBack: 'Take back',
  takeBackNamed: (code) => `Take back ${code}`,
  belongsTo: ({ number, order }) => `Belongs to stop ${number}, ${order.customerName}`,
  empty: 'This order lists no barcodes. Anything that you scan is recorded.',
  noCamera: 'You can type the codes instead.',
};

export const camera = {
  denied: 'The camera is not allowed.',
  failed: "The camera wouldn't start.",
  allow: 'Allow camera',
  title: (number, limit) => `Photo ${number} of ${limit}`,
  shutter: 'Take photo',
  preview: 'The photo just taken',
  retake: 'Retake',
  accept: 'Use photo',
  discardQuestion: 'Discard this photo?',
  noCamera: 'A photo must be taken live, so it needs the camera.',
};

export const proof = {
  title: 'Proof',
  task: 'Add proof',
  taskDone: (n) => `${count(n, 'item')} saved`,
  kinds: { signature: 'Signature', photo: 'Photos', note: 'Note', voice: 'Voice note' },
  required: 'Required',
  missing: 'Required to complete',
  optional: 'Optional',
  signedBy: (name) => `Signed by ${name}`,
  photoCount: (n, limit) => `${n} of ${limit} saved`,
  photo: (number) => `Photo ${number}`,
  voiceSaved: (length) => `${length} saved. Tap to play.`,
  savedElsewhere: 'Saved from another phone',
  playing: 'Playing. Tap to stop.',
  remove: 'Remove',
  removeNamed: (name) => `Remove ${name.toLowerCase()}`,
  removeBody: "It can't be brought back.",
  noMicrophone: 'Voice notes are hidden because the microphone is not allowed.',
  allowMicrophone: 'Allow microphone',
  recording: 'Recording',
  starting: 'Starting the microphone',
  recorded: 'Recorded',
  recordingLimit: (limit) => `Stops and saves at ${limit}`,
  recordingLost: (name) => `The app closed while recording at ${name}. That voice note was not saved.`,
  stopRecording: 'Stop and save',
  noteField: 'Note for the dispatcher',
  saveNote: 'Save note',
};

export const signature = {
  name: "Signer's name",
  useName: (name) => `Use "${name}"`,
  pad: 'Signature pad',
  hint: 'Sign here',
  clear: 'Clear',
  save: 'Save signature',
  discardQuestion: 'Discard this signature?',
};
