// What a learned time depends on. A leg or a stop's service takes a `fixed` part, such as parking and walking, plus a
// `pace` part that grows with the given time: the router's seconds, or the planner's minutes. Each effect below sorts
// visits into groups by its `key`, and a model holds one multiplier for each group, as a logarithm.
//
// `scales` is the part that the multiplier applies to. `prior` is how far from 0 that logarithm is expected to lie, and
// so how much evidence it takes to move it. A null key means that the effect does not apply.
//
// A visit is `{ driverId, from, stop, hour, first, count, left, together, weeksAgo }`. The route has `count` stops, and `left`
// counts this one and those after it. `together` is how many in a row share its door. `weeksAgo` is 0 for the last seven
// days of history and for every forecast.

// Doors within a square of about 100 metres share a group.
const CELLS_PER_DEGREE = 1112;

/** The fixed part that learning starts from. */
export const FIRST_FIXED_SEC = 30;

function doorCell({ lat, lng }) {
  const east = lng * Math.cos((Math.round(lat) * Math.PI) / 180);
  return `${Math.round(lat * CELLS_PER_DEGREE)},${Math.round(east * CELLS_PER_DEGREE)}`;
}

/** Counts within about 40% of each other share a group. */
const roughly = (count) => Math.round(2 * Math.log2(count));

const effect = (scales, prior, key) => ({ scales, prior, key });

export const LEG_EFFECTS = {
  fixed: effect('fixed', 2, () => 'all'),
  pace: effect('pace', 2, () => 'all'),
  driverFixed: effect('fixed', 0.35, (visit) => visit.driverId),
  driverPace: effect('pace', 0.35, (visit) => visit.driverId),
  driverFirst: effect('both', 0.35, (visit) => (visit.first ? visit.driverId : null)),
  routeSize: effect('both', 0.15, (visit) => roughly(visit.count)),
  stopsLeft: effect('both', 0.15, (visit) => roughly(visit.left)),
  hour: effect('both', 0.15, (visit) => visit.hour),
  door: effect('both', 0.15, (visit) => doorCell(visit.stop)),
  doorPair: effect('both', 0.15, (visit) => `${doorCell(visit.from)} ${doorCell(visit.stop)}`),
  driverLastStops: effect('both', 0.35, (visit) => (visit.left <= 2 ? visit.driverId : null)),
  driverLately: effect('both', 0.15, (visit) => `${visit.driverId} ${visit.weeksAgo}`),
};

export const SERVICE_EFFECTS = {
  fixed: effect('fixed', 2, () => 'all'),
  pace: effect('pace', 2, () => 'all'),
  // Twelve flats handed over at once each take a twelfth of the visit.
  together: effect('both', 2, (visit) => (visit.together > 1 ? roughly(visit.together) : null)),
  driver: effect('both', 0.5, (visit) => visit.driverId),
};

/** The seconds that a visit takes, where `learned` holds each of `effects`' multipliers by name and key. */
export function applyEffects(effects, learned, visit, givenSec) {
  const sums = { fixed: 0, pace: 0, both: 0 };
  for (const name in effects) sums[effects[name].scales] += learned[name]?.[effects[name].key(visit)] ?? 0;
  return (FIRST_FIXED_SEC * Math.exp(sums.fixed) + givenSec * Math.exp(sums.pace)) * Math.exp(sums.both);
}
