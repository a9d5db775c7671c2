// What a new version of a route means to its driver. The comparison is with the stops that they had on screen, however many
// versions lie between, so a change that was made and undone unseen is no change.
import { isAhead, isOpen } from './stop-state.js';
import { upcomingStops } from './upcoming.js';

const PLACE = ['address', 'lat', 'lng'];
const DETAILS = ['customerName', 'customerPhone', 'windowStart', 'windowEnd', 'notes', 'barcodes', 'urgent'];
const LISTS = ['added', 'removed', 'edited', 'reopened', 'oldAddress', 'recorded'];

const named = ({ id, order }) => ({ stopId: id, name: order.customerName, address: order.address });
const announced = (stop) => stop.announced ?? stop;
const byId = ({ stops }) => new Map(stops.map((stop) => [stop.id, stop]));

/**
 * Compares two versions of a route. Gives `{ added, removed, edited, reopened, oldAddress, recorded, reordered }`,
 * or null for no news. `oldAddress` stops were visited at an address that had been changed, and `recorded` ones were closed
 * by the office. `reordered` is about the order of driving, so it allows for what the driver has put off.
 */
export function summarizeChange(before, after) {
  const [was, is] = [before, after].map(byId);
  const ahead = after.stops.filter(isAhead);
  const known = ahead.filter(({ id }) => was.has(id));
  const differs = ({ id, order }, fields) =>
    JSON.stringify(order, fields) !== JSON.stringify(was.get(id).order, fields);
  const rose = (field) => (stop) => announced(stop)[field] > announced(was.get(stop.id) ?? stop)[field];

  const lists = {
    added: ahead.filter(({ id }) => !was.has(id)).map(named),
    removed: before.stops.filter((stop) => isAhead(stop) && !is.has(stop.id)).map(named),
    edited: known
      .filter((stop) => differs(stop, [...PLACE, ...DETAILS]))
      .map((stop) => ({ ...named(stop), addressChanged: differs(stop, PLACE) })),
    reopened: known.filter(rose('attempt')).map(named),
    oldAddress: after.stops.filter(rose('oldAddress')).map(named),
    recorded: before.stops.filter((stop) => isOpen(stop) && is.get(stop.id)?.recordedBy).map(named),
  };
  const inBoth = ({ id }) => [was.get(id), is.get(id)].every((stop) => stop && isAhead(stop));
  const [formerOrder, order] = [before, after].map((route) => upcomingStops(route).filter(inBoth));
  const reordered = order.some(({ id }, i) => id !== formerOrder[i].id);
  return reordered || Object.values(lists).some((list) => list.length > 0) ? { ...lists, reordered } : null;
}

/**
 * One banner for a change that is still on screen and the next, either of which may be null. The driver may have acted on
 * the first, so the second never cancels it out: a stop that was added and then removed reads as removed.
 */
export function followedBy(shown, next) {
  if (!shown || !next) return next ?? shown;
  const isIn = (list, { stopId }) => list.some((stop) => stop.stopId === stopId);
  const stands = (name, stop) =>
    ![next[name], next.added, next.removed, next.recorded].some((list) => isIn(list, stop));
  const moved = shown.edited.filter(({ addressChanged }) => addressChanged);
  const edited = next.edited.map((stop) => ({ ...stop, addressChanged: stop.addressChanged || isIn(moved, stop) }));
  const news = { ...next, edited };
  const lists = LISTS.map((name) => [name, [...news[name], ...shown[name].filter((stop) => stands(name, stop))]]);
  return { ...shown, ...Object.fromEntries(lists), reordered: shown.reordered || next.reordered };
}
