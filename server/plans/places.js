// Which seq each Pending stop takes after a replan. Begun stops keep theirs, and a place that the driver has passed
// over is served last, so the free places are not always driven in numerical order.
import { upcomingStops } from '@route-manager/core/upcoming';

function freePlaces(begun, count, above) {
  const taken = new Set(begun.map((stop) => stop.seq));
  const places = [];
  for (let seq = above + 1; places.length < count; seq++) if (!taken.has(seq)) places.push(seq);
  return places;
}

const inDrivingOrder = (begun, places) =>
  upcomingStops([...begun, ...places.map((seq) => ({ seq, status: 'Pending' }))])
    .filter((stop) => stop.status === 'Pending')
    .map((stop) => stop.seq);

/** `count` places on a route with these stops, in the order that the driver will be sent to them. */
export function placesFor(stops, count) {
  const begun = stops.filter((stop) => stop.status !== 'Pending');
  const places = freePlaces(begun, count, 0);
  const now = inDrivingOrder(begun, places);
  const closed = begun.map((stop) => ({ ...stop, status: 'Completed' }));
  if (now.join() === inDrivingOrder(closed, places).join()) return now;
  // Closing the checked-in stop would pass some places over and undo the order, so only those beyond it are used.
  return freePlaces(begun, count, Math.max(...begun.map((stop) => stop.seq)));
}
