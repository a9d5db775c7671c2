// Says what an edit, an insert, a hand-over or Optimize did to a dispatched day, from the server's `changes`.
import { countOf, joined } from './format.js';

const NAMES_SHOWN = 3;
const list = new Intl.ListFormat('en');

function someOf(names) {
  const distinct = [...new Set(names)];
  const others = distinct.length - NAMES_SHOWN;
  return list.format(others > 1 ? [...distinct.slice(0, NAMES_SHOWN), `${others} others`] : distinct);
}

const customersOf = (stops) => someOf(stops.map((stop) => stop.customerName));

function placedWords(change, time) {
  const { added, moved } = change;
  const [stop, ...others] = [...added, ...moved];
  if (!stop)
    return change.removed.length > 0 ? `Taken off the route: ${customersOf(change.removed)}.` : 'No stop has moved.';
  if (others.length === 0) {
    const when = stop.etaAt ? `, at about ${time(stop.etaAt)}${stop.late ? ', which is late' : ''}` : '';
    return `${stop.customerName} is stop ${stop.number} on ${stop.vehicleName}${when}.`;
  }
  const handed = moved.filter(({ fromVehicleName }) => fromVehicleName);
  const parts = [
    added.length > 0 && `${countOf(added.length, 'stop')} added`,
    handed.length > 0 && `${countOf(handed.length, 'stop')} moved to ${someOf(handed.map((one) => one.vehicleName))}`,
    moved.length > handed.length && `${countOf(moved.length - handed.length, 'stop')} moved on the same van`,
  ];
  return `${joined(parts, '; ')}.`;
}

export function changeWords(changes, clock) {
  const { toFetch, affected } = changes;
  const emailed = new Set(
    Object.values(changes)
      .flat()
      .filter((stop) => stop.emailed)
      .map((stop) => stop.stopId),
  );
  const sources = someOf(toFetch.map(({ collectFrom }) => collectFrom.vehicleName));
  const sentences = [
    placedWords(changes, (at) => clock.time(at, clock.today())),
    toFetch.length > 0 && `The parcels of ${countOf(toFetch.length, 'stop')} will be fetched from ${sources}.`,
    affected.length > 0 && `${customersOf(affected)} will now miss the time that they were given.`,
    emailed.size > 0 && `${countOf(emailed.size, 'customer')} will be emailed.`,
  ];
  return joined(sentences, ' ');
}
