import { count, minutes, someOf, stopsNumbered } from './grammar';

export const today = {
  title: 'Today',
  refresh: 'Refresh',
  stops: 'Stops',
  distance: 'Distance',
  duration: 'Duration',
  nextStop: (number) => `Next: stop ${number}`,
  headingTo: (number) => `Heading for stop ${number}`,
  promised: (slot) => `Promised ${slot}`,
  currentStop: (number) => `Checked in at stop ${number}`,
  leaveAt: (time) => `Leave at ${time}`,
  leaveNow: 'Time to leave',
  openStop: 'Open stop',
  allStops: 'All stops',
  finished: 'Route finished',
  moreToday: (vehicle) => `Done with ${vehicle}. You have more stops today.`,
  finishedBody: (completed, rescheduled) => `${completed} completed, ${rescheduled} rescheduled.`,
  owed: (numbers) =>
    `You checked in at ${stopsNumbered(numbers)} by mistake. Ask your dispatcher to reopen ${numbers.length === 1 ? 'it' : 'them'}.`,
  givenAway: 'No longer your route',
  givenAwayBody: 'Your dispatcher has taken this route off you. What you recorded is kept.',
  offRoad: (vehicle) => `${vehicle} is off the road`,
  offRoadBody: 'Your office has taken it off the road. What you recorded is kept.',
  otherRoutes: 'Other routes',
  otherRoute: (vehicle, stops) => `${vehicle} · ${count(stops, 'stop')}`,
  notToday: (date) => `This route is for ${date}.`,
  preview: (date) => `Preview of your route for ${date}.`,
  backToToday: 'Back to today',
  loading: 'Loading your route',
  noRoute: 'No route dispatched yet',
  noRouteBody: 'It will appear here as soon as your dispatcher sends it.',
  checkAgain: 'Check again',
  unreachable: "Can't reach the server",
  unreachableBody: "Today's route is not on this phone yet. Check your signal and try again.",
};

export const stops = {
  title: 'Stops',
  progress: (done, total) => `${done} of ${total} done`,
  urgent: 'Urgent',
  eta: (time) => `ETA ${time}`,
  lateEta: (time) => `ETA ${time}, late`,
  earlier: (n) => `${n} earlier`,
  showEarlier: (n) => `Show ${count(n, 'earlier stop')}`,
  named: ({ number, order }) => `Stop ${number} · ${order.customerName}`,
  atDoor: (n) => `${n} orders at this door`,
  owed: 'Still owed',
  takenOff: 'Taken off',
  byOffice: 'By the office',
  oldAddress: 'Old address',
  inPart: 'Completed in part',
  putOff: 'Later',
  find: 'Find a stop',
  endFind: 'Close search',
  findBy: 'Reference, name or street',
  noneFound: 'No stop on this route matches. Try fewer letters.',
  checkOut: 'Check out',
};

export const rest = {
  take: 'Take a break',
  planned: (length, hours) => `${minutes(length)} planned, starting ${hours}`,
  howLong: 'How long a break?',
  effect: 'Customers read that you are on a break and until when. They do not see where you are.',
  until: (time) => `On a break until ${time}`,
  overdue: (time) => `Your break was due to end at ${time}`,
  end: 'End',
  endNamed: 'End break',
};

export const collect = {
  heading: 'Collect parcels',
  from: (vehicle) => `From ${vehicle}`,
  stops: (numbers) => `For ${stopsNumbered(numbers)}`,
  named: (vehicle) => `Collect from ${vehicle}`,
  coming: (n) => `Coming to collect ${count(n, 'order')} from you`,
  notice: (vehicle) => `${vehicle} is coming for parcels. See Today.`,
  noTime: 'No time yet',
  parcel: ({ number, customerName, reference, barcodes }) =>
    [number && `Stop ${number}`, customerName, someOf(barcodes, 3) ?? reference].filter(Boolean).join(' · '),
  call: 'Call driver',
  done: 'Collected',
  chip: 'To collect',
};

export const load = {
  title: 'Load check',
  idle: (n) => `Optional · ${count(n, 'parcel')}`,
  count: (loaded, expected) => `${loaded} of ${expected} loaded`,
  summary: (missing, strangers) =>
    [missing > 0 ? `${missing} missing` : 'All loaded', strangers > 0 && `${strangers} not for this van`]
      .filter(Boolean)
      .join(', '),
  results: { matched: 'Loaded', unexpected: 'Not for this van', missing: 'Missing' },
  stop: (number) => `Stop ${number}`,
  empty: 'No order on this route lists a barcode.',
};

export const map = {
  title: 'Route map',
  subtitle: 'Lines show the order, not the streets',
  picture: (n) => `Map of the depot and ${count(n, 'stop')}`,
  depot: 'Depot',
  away: (label, distance) => `${label} · ${distance}`,
  you: 'You',
};

export const offline = {
  banner: (pending) => (pending > 0 ? `Offline · ${pending} waiting to send` : 'Offline · showing the saved route'),
};

const changeLists = (change) =>
  [
    { title: 'You went to an old address for', stops: change.oldAddress, withAddress: true },
    { title: change.newVehicle ? `New route in ${change.newVehicle} for` : 'Added', stops: change.added },
    { title: 'Removed', stops: change.removed },
    { title: 'Reopened', stops: change.reopened },
    { title: 'The office recorded', stops: change.recorded },
    { title: 'New address for', stops: change.edited.filter((stop) => stop.addressChanged), withAddress: true },
    { title: 'New details for', stops: change.edited.filter((stop) => !stop.addressChanged) },
  ].filter((list) => list.stops.length > 0);

function sentenceOf({ title, stops: changed, withAddress }) {
  const names = changed.map(({ name, address }) => (withAddress ? `${name} (${address})` : name));
  return `${title} ${someOf(names, 2)}.`;
}

export const change = {
  title: 'Route updated',
  reordered: 'The order of stops changed.',
  lists: changeLists,
  summary: (what) => [...changeLists(what).map(sentenceOf), ...(what.reordered ? [change.reordered] : [])].join(' '),
};

export const tracking = {
  title: 'Tracking',
  on: 'On. Tap to pause.',
  onScreen: 'On. Tracks only while this app is on screen.',
  off: 'Off. Tap to start.',
  unavailable: 'Off until you have a route to drive',
  needsLocation: 'Off until location is allowed',
  allow: 'Allow location',
  limits: {
    denied: 'Location is not allowed, so tracking and ETA are off.',
    whileUsing: 'Tracking may stop while this app is in the background. Allow location "always" to keep ETAs live.',
    approximate:
      'Only your approximate location is allowed, which is too rough for tracking. Turn on precise location.',
  },
  notices: {
    idle: 'Tracking paused itself, because your shift ended over 2 hours ago.',
    failed: "GPS wouldn't start. Check that location is on, then start tracking again.",
    no_fixes: "No position for 2 minutes, so customers can't see where you are. Check that location is on.",
    was_silent:
      'The phone stopped giving your position for a while. Keep it on charge, and turn off battery saving for this app.',
    storage_full: "This phone's storage is full, so your position can't be saved. Free some space.",
  },
};
