// The rows of a stop list.
import { barcodeKey } from '@route-manager/core/scans';
import { openCollections } from '@route-manager/core/standing';
import { isAhead, stateOf } from '@route-manager/core/stop-state';
import { atOneDoor, upcomingStops } from '@route-manager/core/upcoming';

const doneAt = (stop) => stop.outcomeAt ?? stop.checkInAt;
const byOutcome = (a, b) => (doneAt(a) > doneAt(b)) - (doneAt(a) < doneAt(b));

/**
 * What is behind the driver as it happened, what is ahead in the upcoming order, then what is still owed. Of the rows
 * at one door, the first has their count as `atDoor`, and the rest are `joined` to it.
 */
export function stopRows(route) {
  const ahead = new Set([...upcomingStops(route), ...route.stops.filter((stop) => stateOf(stop) === 'owed')]);
  const behind = route.stops.filter((stop) => !ahead.has(stop)).sort(byOutcome);
  const uncollected = new Set(openCollections(route).flatMap(({ stops }) => stops));
  const rows = [];
  let first = null;
  for (const stop of [...behind, ...ahead]) {
    const joined = first !== null && atOneDoor(first.stop.order, stop.order);
    const putOff = isAhead(stop) && route.said.putOff.includes(stop.id);
    rows.push({ stop, joined, atDoor: 1, putOff, uncollected: uncollected.has(stop) });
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
    .filter(({ stop: { order } }) => {
      const text = folded([order.reference, order.customerName, order.address].join(' '));
      return terms.every((term) => text.includes(term)) || order.barcodes.some((each) => barcodeKey(each) === code);
    })
    .map((row) => ({ ...row, joined: false, atDoor: 1 }));
}
