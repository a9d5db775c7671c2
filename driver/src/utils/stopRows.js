// The rows of a stop list.
import { barcodeKey } from '@route-manager/core/scans';
import { callsOf, openCollections } from '@route-manager/core/standing';
import { checkedInStop, isAhead, stateOf } from '@route-manager/core/stop-state';
import { atOneDoor } from '@route-manager/core/upcoming';

const doneAt = (stop) => stop.outcomeAt ?? stop.checkInAt;
const byOutcome = (a, b) => (doneAt(a) > doneAt(b)) - (doneAt(a) < doneAt(b));

/**
 * What is behind the driver as it happened, what is ahead in the upcoming order, then what is still owed. A row has a
 * `stop`, or a `collection` to make at that point. Of the rows at one door, the first has their count as `atDoor`, and the
 * rest are `joined` to it. At most one `isNext`: on a van that is off the road, only a stop that is checked in.
 */
export function stopRows(route) {
  const current = checkedInStop(route.stops);
  const calls = callsOf(route);
  const owed = route.stops.filter((stop) => stateOf(stop) === 'owed');
  const ahead = new Set([current, ...calls.map(({ stop }) => stop), ...owed]);
  const behind = route.stops.filter((stop) => !ahead.has(stop)).sort(byOutcome);
  const asCall = (stop) => ({ id: stop.id, stop });
  const all = [...behind.map(asCall), ...(current ? [asCall(current)] : []), ...calls, ...owed.map(asCall)];
  const nextId = current?.id ?? (route.offRoad ? null : calls[0]?.id);
  const uncollected = new Set(openCollections(route).flatMap(({ stops }) => stops));

  const rows = [];
  let first = null;
  for (const { id, stop, collection } of all) {
    const joined = Boolean(stop && first?.stop) && atOneDoor(first.stop.order, stop.order);
    const putOff = Boolean(stop) && isAhead(stop) && route.said.putOff.includes(id);
    const isNext = id === nextId;
    rows.push({ id, stop, collection, isNext, joined, atDoor: 1, putOff, uncollected: uncollected.has(stop) });
    if (joined) first.atDoor += 1;
    else first = rows.at(-1);
  }
  return rows;
}

const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.-]/g, '')
    .toLowerCase();

/** The rows whose reference, name and address hold every word of `query` in any case, or that list it as a barcode. */
export function findRows(rows, query) {
  const terms = folded(query).split(/[\s,#]+/);
  const code = barcodeKey(query);
  return rows
    .filter(({ stop }) => stop)
    .filter(({ stop: { order } }) => {
      const text = folded([order.reference, order.customerName, order.address].join(' '));
      return terms.every((term) => text.includes(term)) || order.barcodes.some((each) => barcodeKey(each) === code);
    })
    .map((row) => ({ ...row, joined: false, atDoor: 1 }));
}
