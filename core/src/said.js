// What a driver has said about their route, beyond the work at its stops. The server folds each route event into the
// route's `said`, and the phone folds in its unsent ones, so both arrive at the same thing:
//
//   heading    { stopId, at }, or null: the stop that they are driving to
//   putOff     the ids of the stops left for later, in the order that they were put off
//   breaks     [{ from, minutes, endedAt }]
//   collected  [{ id, at }]: the collections from the depot or other vans that they have made
//   latest     the { at, phoneId, counter } of the newest heading, break or check-in
//   revision   rises with each change, so that a phone can tell the newer of two copies
import { OFF_DUTY_MS } from './policy.js';
import { isAhead } from './stop-state.js';

export const BREAK_MINUTES = [15, 30, 45, 60];

export const NOTHING_SAID = { heading: null, putOff: [], breaks: [], collected: [], latest: null, revision: 0 };

/** Until this moment a route is not under way, whatever arrives from a phone. */
export const dueAt = (route) => Date.parse(route.shiftStartAt) - OFF_DUTY_MS;

export const isWithinDay = (route, at) => Boolean(at) && Date.parse(at) >= dueAt(route);

const without = (ids, id) => ids.filter((other) => other !== id);
const endBreaks = ({ breaks }, at) => breaks.map((taken) => (taken.endedAt ? taken : { ...taken, endedAt: at }));

/** What was said, as if this stop had not been put off. */
export const withoutLater = (said, stopId) => ({ ...said, putOff: without(said.putOff, stopId) });

/**
 * True for a Later that puts nothing off: its stop has been begun or has left the route, or the planner has moved that
 * very stop since the version that the driver saw. A change to any other stop leaves it standing.
 */
export const isOverruled = (route, stop, { type, routeVersion }) =>
  type === 'later' && (stop?.routeId !== route.id || !isAhead(stop) || routeVersion < stop.movedVersion);

// Each of these says what the driver is doing now, so it replaces the one before it.
const ACTIVITIES = {
  heading: (said, { stopId, at }) => ({ heading: stopId ? { stopId, at } : null, breaks: endBreaks(said, at) }),
  checkin: (said, { stopId, at }) => ({
    heading: null,
    putOff: without(said.putOff, stopId),
    breaks: endBreaks(said, at),
  }),
  break: (said, { minutes, at }) => ({ breaks: [...endBreaks(said, at), { from: at, minutes, endedAt: null }] }),
  break_end: (said, { at }) => ({ breaks: endBreaks(said, at) }),
};

const ADDITIONS = {
  later: ({ heading, putOff }, { stopId }) => ({
    heading: heading?.stopId === stopId ? null : heading,
    putOff: [...without(putOff, stopId), stopId],
  }),
  collected: ({ collected }, { collectionId: id, at }) => ({
    collected: collected.some((made) => made.id === id) ? collected : [...collected, { id, at }],
  }),
};

/** False for an event that `saidAfter` always passes over, such as a scan. */
export const bearsOnSaid = ({ type }) => type in ADDITIONS || type in ACTIVITIES;

// One phone's clock can be set back between two taps, so its counter orders them. Two phones' counters are unrelated.
function isOutdated({ latest }, { at, phoneId = null, counter = null }) {
  if (!latest) return false;
  const isCounted = phoneId === (latest.phoneId ?? null) && counter !== null && latest.counter !== null;
  return isCounted && counter !== latest.counter ? counter < latest.counter : at < latest.at;
}

/** The route's `said` after a route event or a check-in. It is the same object when the event changes nothing. */
export function saidAfter(route, event) {
  const { said } = route;
  const { type, at, phoneId = null, counter = null } = event;
  if (type in ADDITIONS) return { ...said, ...ADDITIONS[type](said, event) };
  // A break that began before the planner put the shift back can still be ended.
  const counts = isWithinDay(route, at) || said.breaks.some(({ endedAt }) => !endedAt);
  if (!(type in ACTIVITIES) || !counts || isOutdated(said, event)) return said;
  return { ...said, ...ACTIVITIES[type](said, event), latest: { at, phoneId, counter } };
}
