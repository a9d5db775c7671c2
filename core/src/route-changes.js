// What a new version of a route means to its driver. The comparison is with the stops that they had on screen, however many
// versions lie between, so a change that was made and undone unseen is no change.

const DETAILS = ['customerName', 'customerPhone', 'windowStart', 'windowEnd', 'notes', 'barcodes', 'urgent'];
const LISTS = ['added', 'removed', 'edited', 'reopened'];

const outlineOf = ({ id, status, attempt, order }) => ({
  stopId: id,
  name: order.customerName,
  address: order.address,
  pin: `${order.lat},${order.lng}`,
  details: JSON.stringify(DETAILS.map((field) => order[field])),
  pending: status === 'Pending',
  attempt,
});

const named = ({ stopId, name, address }) => ({ stopId, name, address });
const byStopId = (outline) => new Map(outline.map((stop) => [stop.stopId, stop]));

/** `{ added, removed, edited, reopened, reordered }`, or null when nothing that is left to do has changed. */
export function summarizeChange(stopsBefore, stopsAfter) {
  const [before, after] = [stopsBefore, stopsAfter].map((stops) => stops.map(outlineOf));
  const was = byStopId(before);
  const is = byStopId(after);
  const open = after.filter((stop) => stop.pending);
  const known = open.filter((stop) => was.has(stop.stopId));
  const isReopened = (stop) => stop.attempt > was.get(stop.stopId).attempt;
  const hasMoved = (stop) => ['address', 'pin'].some((field) => stop[field] !== was.get(stop.stopId)[field]);

  const lists = {
    added: open.filter((stop) => !was.has(stop.stopId)).map(named),
    removed: before.filter((stop) => stop.pending && !is.has(stop.stopId)).map(named),
    edited: known
      .filter((stop) => hasMoved(stop) || stop.details !== was.get(stop.stopId).details)
      .map((stop) => ({ ...named(stop), addressChanged: hasMoved(stop) })),
    reopened: known.filter(isReopened).map(named),
  };
  const stillOpen = (outline, other) => outline.filter((stop) => stop.pending && other.get(stop.stopId)?.pending);
  const formerOrder = stillOpen(before, is);
  const reordered = stillOpen(after, was).some((stop, i) => stop.stopId !== formerOrder[i].stopId);
  return reordered || Object.values(lists).some((list) => list.length > 0) ? { ...lists, reordered } : null;
}

/**
 * One banner for a change that is still on screen and the next, either of which may be null. The driver may have acted on
 * the first, so the second never cancels it out: a stop that was added and then removed reads as removed.
 */
export function followedBy(shown, next) {
  if (!shown || !next) return next ?? shown;
  const isIn = (list, { stopId }) => list.some((stop) => stop.stopId === stopId);
  const stands = (name, stop) => ![next[name], next.added, next.removed].some((list) => isIn(list, stop));
  const moved = shown.edited.filter(({ addressChanged }) => addressChanged);
  const edited = next.edited.map((stop) => ({ ...stop, addressChanged: stop.addressChanged || isIn(moved, stop) }));
  const news = { ...next, edited };
  const lists = LISTS.map((name) => [name, [...news[name], ...shown[name].filter((stop) => stands(name, stop))]]);
  return { ...Object.fromEntries(lists), reordered: shown.reordered || next.reordered };
}
