// What a learned time depends on. A leg or a stop's service takes a `fixed` part, such as parking and walking, plus a
// `pace` part that grows with the given time: the router's seconds, or the planner's minutes. Each effect below sorts
// visits into groups by its `key`, and a model holds one multiplier for each group, as a logarithm.
//
// `scales` is the part that the multiplier applies to. `prior` is how far from 0 that logarithm is expected to lie, and
// so how much evidence it takes to move it. A null key means that the effect does not apply.
import { DAY, HOUR, MINUTE } from './time.js';
import { atOneDoor } from './upcoming.js';

const METRES_PER_DEGREE = 111_200;

/** The fixed part that learning starts from. */
export const FIRST_FIXED_SEC = 30;

function cell({ lat, lng }, metres) {
  const east = lng * Math.cos((Math.round(lat) * Math.PI) / 180);
  return `${Math.round((lat * METRES_PER_DEGREE) / metres)},${Math.round((east * METRES_PER_DEGREE) / metres)}`;
}

/** Counts within about 40% of each other share a group. */
const roughly = (count) => Math.round(2 * Math.log2(count));

export const hourOf = (at, offsetMin) => Math.floor(((at + offsetMin * MINUTE) % DAY) / HOUR);

/**
 * One leg or service, as the effects see it. `index` is the stop's position among the route's `count` stops, `together` is
 * how many in a row share its door, and `weeksAgo` is 0 for the last seven days of history and for every prediction.
 */
export function describeVisit({
  driverId,
  at,
  offsetMin,
  from,
  stop,
  index,
  count,
  first,
  together = 1,
  weeksAgo = 0,
}) {
  return {
    driver: driverId,
    hour: hourOf(at, offsetMin),
    weekend: new Date(at + offsetMin * MINUTE).getUTCDay() % 6 === 0,
    from: cell(from, 100),
    door: cell(stop, 100),
    area: cell(stop, 500),
    district: cell(stop, 1000),
    serviceMin: stop.serviceMin,
    left: count - index,
    count,
    first,
    together,
    sameDoor: together > 1 && atOneDoor(from, stop),
    weeksAgo,
  };
}

const effect = (scales, prior, key) => ({ scales, prior, key });
const everyVisit = () => 'all';
const onFirstLeg = (key) => (visit) => (visit.first ? key(visit) : null);
const driver = (visit) => visit.driver;
const hour = (visit) => visit.hour;
const door = (visit) => visit.door;
const driverLately = (visit) => `${visit.driver} ${visit.weeksAgo}`;
const plannedService = (visit) => roughly(1 + visit.serviceMin);

export const LEG_EFFECTS = {
  fixed: effect('fixed', 2, everyVisit),
  pace: effect('pace', 2, everyVisit),
  firstFixed: effect('fixed', 1, onFirstLeg(everyVisit)),
  firstPace: effect('pace', 0.5, onFirstLeg(everyVisit)),
  driverFixed: effect('fixed', 0.35, driver),
  driverPace: effect('pace', 0.35, driver),
  driverFirst: effect('both', 0.35, onFirstLeg(driver)),
  // A driver who checks in and completes in one go has done the service before the check-in.
  plannedService: effect('fixed', 0.35, plannedService),
  routeSize: effect('both', 0.15, (visit) => roughly(visit.count)),
  stopsLeft: effect('both', 0.15, (visit) => roughly(visit.left)),
  hour: effect('both', 0.15, hour),
  weekendHour: effect('both', 0.15, (visit) => (visit.weekend ? visit.hour : null)),
  firstHour: effect('both', 0.15, onFirstLeg(hour)),
  area: effect('both', 0.15, (visit) => visit.area),
  door: effect('both', 0.15, door),
  doorPair: effect('both', 0.15, (visit) => `${visit.from} ${visit.door}`),
  areaHour: effect('both', 0.1, (visit) => `${visit.area} ${visit.hour >> 1}`),
  driverDistrict: effect('both', 0.15, (visit) => `${visit.driver} ${visit.district}`),
  driverLastStops: effect('both', 0.35, (visit) => (visit.left <= 2 ? visit.driver : null)),
  driverLately: effect('both', 0.15, driverLately),
};

export const SERVICE_EFFECTS = {
  fixed: effect('fixed', 2, everyVisit),
  pace: effect('pace', 2, everyVisit),
  // Twelve flats handed over at once each take a twelfth of the visit.
  together: effect('both', 2, (visit) => (visit.together > 1 ? roughly(visit.together) : null)),
  driver: effect('both', 0.5, driver),
  plannedService: effect('both', 0.35, plannedService),
  hour: effect('both', 0.15, hour),
  door: effect('both', 0.35, door),
  driverLately: effect('both', 0.15, driverLately),
};

/** The seconds that a visit takes, where `learned` holds each of `effects`' multipliers by name and key. */
export function applyEffects(effects, learned, visit, givenSec) {
  const sums = { fixed: 0, pace: 0, both: 0 };
  for (const name in effects) sums[effects[name].scales] += learned[name]?.[effects[name].key(visit)] ?? 0;
  return (FIRST_FIXED_SEC * Math.exp(sums.fixed) + givenSec * Math.exp(sums.pace)) * Math.exp(sums.both);
}
