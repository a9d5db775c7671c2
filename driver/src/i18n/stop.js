import { count, someOf } from './grammar';

export const stop = {
  title: (number, total) => `Stop ${number} of ${total}`,
  eta: 'ETA',
  late: (time) => `${time}, late`,
  reference: 'Reference',
  items: 'Items',
  itemList: (barcodes) => (barcodes.length > 0 ? someOf(barcodes, 6) : 'No barcodes listed'),
  notes: 'Notes',
  navigate: 'Navigate',
  navigateInBrowser: 'If no navigation app opens, use Copy address.',
  copy: 'Copy address',
  copied: 'Address copied',
  checkIn: 'Check in',
  complete: 'Complete',
  reschedule: 'Reschedule',
  elsewhere: 'Another driver has worked this stop.',
  gone: 'Your dispatcher took that stop off your route.',
  withdrawn: {
    cancelled: 'Your dispatcher has cancelled this order.',
    postponed: 'Your dispatcher has moved this order to another day.',
    moved: 'Your dispatcher has given this stop to another driver.',
  },
  withdrawnAdvice: 'If you have not handed it over, tap Reschedule.',
  busyElsewhere: (number) => `You are still checked in at stop ${number}. Complete or reschedule it first.`,
  goTo: (number) => `Open stop ${number}`,
  outOfSequence: 'Out of sequence',
  outOfSequenceBody: (number, next) => `Stop ${next} is next on your route. Check in at stop ${number} instead?`,
  checkInHere: 'Check in here',
  mismatch: "Scans don't match",
  mismatchBody: ({ missing, unexpected }) =>
    [
      missing.length > 0 && `Missing: ${someOf(missing, 5)}.`,
      unexpected.length > 0 && `Unexpected: ${someOf(unexpected, 5)}.`,
      'Your dispatcher will see this.',
    ]
      .filter(Boolean)
      .join('\n'),
  completeAnyway: 'Complete anyway',
};

export const status = {
  title: 'Status',
  plannedArrival: 'Planned arrival',
  checkInAt: 'Checked in',
  checkOutAt: 'Checked out',
  notYet: 'Not yet',
  reason: 'Reason',
  note: 'Note',
  proof: 'Proof',
  proofCount: (n) => count(n, 'item'),
};

export const reschedule = {
  title: 'Why reschedule?',
  note: 'Note (optional)',
};

export const scanner = {
  task: 'Scan',
  taskIdle: (n) => (n > 0 ? `${count(n, 'item')} expected` : 'No barcodes listed'),
  count: (matched, expected, unexpected = 0) =>
    `${matched} of ${expected} matched${unexpected > 0 ? `, ${unexpected} unexpected` : ''}`,
  torch: 'Torch',
  type: 'Type a code',
  add: 'Add',
  results: { matched: 'Matched', unexpected: 'Unexpected', missing: 'Missing' },
  repeat: (code) => `${code} was already scanned.`,
  belongsTo: (number, name) => `Belongs to stop ${number}, ${name}`,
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
  taskIdle: 'Signature, photos, note or voice',
  taskDone: (n) => `${count(n, 'item')} saved`,
  kinds: { signature: 'Signature', photo: 'Photos', note: 'Note', voice: 'Voice note' },
  required: 'Required',
  missing: 'Required to complete',
  optional: 'Optional',
  signedBy: (name) => `Signed by ${name}`,
  photoCount: (n, limit) => `${n} of ${limit} saved`,
  photo: (number) => `Photo ${number}`,
  voiceSaved: (length) => `${length} saved. Tap to play.`,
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
