// Several orders at one door, handed over together. The driver checks in at one of them, and what they choose there is
// kept in a draft until Complete: `{ stopId, attempt, handover, withIds, scans }`. `scans` are the `{ stopId, code }` of
// the other orders' parcels. Complete then records an ordinary visit for each.
import { isAtDoor } from '@route-manager/core/driver-stop';
import { openCollections } from '@route-manager/core/standing';
import { isAhead } from '@route-manager/core/stop-state';
import { atOneDoor } from '@route-manager/core/upcoming';

const NO_DRAFT = { handover: null, withIds: [], scans: [] };

/** A draft counts only for the visit that it was made in. */
export const draftFor = (stop, draft) =>
  draft?.stopId === stop.id && draft.attempt === stop.attempt && isAtDoor(stop) ? draft : NO_DRAFT;

/** The other Pending stops at a stop's door. `leavingIds` are those that the planner has just taken off the route. */
export const othersAtDoor = (route, stop, leavingIds) =>
  route.stops.filter(
    (other) =>
      isAhead(other) &&
      other.id !== stop.id &&
      atOneDoor(other.order, stop.order) &&
      !leavingIds.includes(other.id) &&
      !(other.collectFrom && openCollections(route).some(({ id }) => id === other.collectFrom.id)),
  );

/** What Complete will hand over: the `stops`, this one first, the `codes` scanned for any of them, and the `handover`. */
export function handoverAt({ stop, visit }, others, draft) {
  const { handover, withIds, scans } = draftFor(stop, draft);
  const joined = others.filter(({ id }) => withIds.includes(id));
  const theirScans = scans.filter(({ stopId }) => joined.some(({ id }) => id === stopId));
  return {
    stops: [stop, ...joined],
    codes: [...visit.scans, ...theirScans.map(({ code }) => code)],
    theirScans,
    handover,
  };
}
