// What a new version of a route means to its driver. The comparison is between two outlines, however many versions
// lie between them, so a change that was made and undone is no change.

const DETAILS = ['customerName', 'windowStart', 'windowEnd', 'notes', 'barcodes', 'urgent'];

// An outline is stored on the phone, so it keeps a number in place of text that may be long.
function fingerprint(value) {
  const text = JSON.stringify(value);
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) | 0;
  return hash;
}

export const outlineOf = (stops) =>
  stops.map(({ id, status, attempt, order }) => ({
    stopId: id,
    name: order.customerName,
    address: order.address,
    pin: `${order.lat},${order.lng}`,
    details: fingerprint(DETAILS.map((field) => order[field])),
    pending: status === 'Pending',
    attempt,
  }));

const named = ({ stopId, name, address }) => ({ stopId, name, address });
const byStopId = (outline) => new Map(outline.map((stop) => [stop.stopId, stop]));

/** `{ added, removed, edited, reopened, reordered }`, or null when nothing that is left to do has changed. */
export function summarizeChange(before, after) {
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
