import { count, someOf } from './grammar';

export const today = {
  title: 'Today',
  greeting: (name) => `Hello, ${name}`,
  refresh: 'Refresh',
  stops: 'Stops',
  distance: 'Distance',
  duration: 'Duration',
  nextStop: (number) => `Next: stop ${number}`,
  currentStop: (number) => `Checked in at stop ${number}`,
  openStop: 'Open stop',
  allStops: 'All stops',
  finished: 'Route finished',
  finishedBody: (completed, rescheduled) => `${completed} completed, ${rescheduled} rescheduled.`,
  otherRoutes: 'Other routes',
  otherRoute: (vehicle, stops) => `${vehicle} · ${count(stops, 'stop')}`,
  notToday: (date) => `This route is for ${date}.`,
  loading: 'Loading your route',
  noRoute: 'No route dispatched yet',
  noRouteBody: 'It will appear here as soon as your dispatcher sends it.',
  checkAgain: 'Check again',
  unreachable: "Can't reach the server",
  unreachableBody: 'No route is saved on this phone. Check your signal and try again.',
};

export const stops = {
  title: 'Stops',
  progress: (done, total) => `${done} of ${total} done`,
  next: 'Next',
  here: 'Here',
  urgent: 'Urgent',
  eta: (time) => `ETA ${time}`,
  lateEta: (time) => `ETA ${time}, late`,
  earlier: (n, open) => `Show ${count(n, 'earlier stop')}${open > 0 ? ` (${open} open)` : ''}`,
  checkOut: 'Check out',
};

export const map = {
  title: 'Route map',
  subtitle: 'Lines show the order, not the streets',
  picture: (n) => `Map of the depot and ${count(n, 'stop')}`,
  depot: 'Depot',
  you: 'You',
};

export const offline = {
  banner: (pending) => (pending > 0 ? `Offline · ${pending} waiting to send` : 'Offline · showing the saved route'),
};

const named = (verb, list, label = (stop) => stop.name) => list.length > 0 && `${verb} ${someOf(list.map(label), 2)}.`;

export const change = {
  title: 'Route updated',
  summary: ({ added, removed, edited, reopened, reordered }) =>
    [
      named('Added', added),
      named('Removed', removed),
      named('Reopened', reopened),
      named(
        'New address for',
        edited.filter((stop) => stop.addressChanged),
        (stop) => `${stop.name} (${stop.address})`,
      ),
      named(
        'New details for',
        edited.filter((stop) => !stop.addressChanged),
      ),
      reordered && 'The order of stops changed.',
    ]
      .filter(Boolean)
      .join(' '),
};

export const tracking = {
  title: 'Tracking',
  on: 'On. Tap to pause.',
  off: 'Paused. Tap to start.',
  unavailable: 'Off until you have a route to drive',
  needsLocation: 'Off until location is allowed',
  allow: 'Allow location',
  denied: 'Location is not allowed, so tracking and ETA are off.',
  whileUsing: 'Tracking may stop while this app is in the background. Allow location "always" to keep ETAs live.',
  approximate: 'Only your approximate location is allowed, which is too rough for tracking. Turn on precise location.',
  notices: {
    idle: 'Tracking paused itself, because your shift ended over 2 hours ago.',
    failed: "GPS wouldn't start. Check that location is on, then start tracking again.",
    storage_full: "This phone's storage is full, so your position can't be saved. Free some space.",
  },
};
