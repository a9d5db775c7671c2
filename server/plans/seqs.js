// Which seq each Pending stop takes after a replan. Begun stops keep theirs, and a seq that the driver has passed over is
// served last, so the free ones are not always driven in numerical order.
import { NOTHING_SAID } from '@route-manager/core/said';
import { upcomingStops } from '@route-manager/core/upcoming';

/** `count` seqs on a route with these stops, in the order that the driver will be sent to them. */
export function seqsFor(stops, count) {
  const begun = stops.filter((stop) => stop.status !== 'Pending');
  const taken = new Set(begun.map((stop) => stop.seq));
  const free = [];
  for (let seq = 1; free.length < count; seq++) if (!taken.has(seq)) free.push({ id: seq, seq, status: 'Pending' });
  const upcoming = upcomingStops({ stops: [...begun, ...free], said: NOTHING_SAID });
  return upcoming.filter((stop) => stop.status === 'Pending').map((stop) => stop.seq);
}
