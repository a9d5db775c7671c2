// A stop as one driver's phone sees it: the newest copy from the server with the unsent events on top, so that no poll
// can undo a delivery. `items` are the stop's rows in the phone's outbox, oldest first.
import { awaitsCheckOut, changesFrom, isAhead, isElsewhere, UNTOUCHED } from './stop-state.js';

// The fields that visits and reopens change, and that `revision` counts. The rest belong to the route's version.
const WORK_FIELDS = [...Object.keys(UNTOUCHED), 'oldAddress', 'attempt', 'reopenedAt', 'reopenedFrom', 'revision'];

// A visit keeps the order that its driver saw, whatever has been edited since.
const workOn = (stop) => ({
  ...Object.fromEntries(WORK_FIELDS.map((field) => [field, stop[field]])),
  ...(stop.status !== 'Pending' && stop.order && { order: stop.order }),
});

/** What the phone keeps of the server's answer to a stop event. */
export const replyFrom = ({ stop, said }) => ({ ...workOn(stop), routeId: stop.routeId, removed: stop.removed, said });

/** `stop` with the work of `other`, a copy of it, if that is the newer. */
export function withNewerWork(stop, other) {
  if (!other || other.revision <= stop.revision) return stop;
  // A reopen or an old address that is first heard of this way gets its banner with the next copy of the route.
  const announced = stop.announced ?? { attempt: stop.attempt, oldAddress: stop.oldAddress };
  return { ...stop, ...workOn(other), announced };
}

export const withReplies = (stop, items) => items.reduce((newest, { reply }) => withNewerWork(newest, reply), stop);

export function viewOfStop(cached, items, { owner, corrected }) {
  const lastStep = items.findLast(({ event }) => event?.type === 'checkin' || event?.type === 'outcome');
  // A check-in applies until its outcome, sent or not. Another driver's must not take the stop from one at the door.
  const applies = (item) => item.state !== 'sent' || (item === lastStep && item.event.type === 'checkin');
  let stop = withReplies(cached, items);
  for (const item of items.filter((each) => each.event && applies(each))) {
    const changes = changesFrom(stop, { ...item.event, attempt: item.attempt, at: corrected(item), driverId: owner });
    if (changes) stop = { ...stop, ...changes };
  }
  // The server means "not by this route's driver". Here it means "not by me", which differs once a route changes hands.
  const elsewhere = isElsewhere(stop, owner);
  return elsewhere === stop.elsewhere ? stop : { ...stop, elsewhere };
}

export const isByAnotherDriver = (stop) => stop.elsewhere;
export const isAtDoor = (stop) => stop.status === 'CheckedIn' && !stop.elsewhere;

/** What the stop's main button does: 'checkIn', 'outcome', 'checkOut', or null when nothing is left. */
export function nextStep(stop) {
  if (isAtDoor(stop)) return 'outcome';
  if (awaitsCheckOut(stop)) return 'checkOut';
  return isAhead(stop) || (stop.elsewhere && stop.status !== 'Completed') ? 'checkIn' : null;
}

/**
 * Why the planner took away the stop that the driver is at: 'cancelled', 'postponed', 'moved', or null if they did not.
 * `held` is the newer version of its `route`, if one is waiting.
 */
export function withdrawalOf(stop, items, { route, held }) {
  const reply = items.findLast((item) => item.reply)?.reply;
  const listed = held?.stops.find(({ id }) => id === stop.id);
  if (listed) return listed.removed;
  const hasLeft = reply && (held || reply.routeId !== route.id);
  return reply?.removed ?? stop.removed ?? (hasLeft ? 'moved' : null);
}
