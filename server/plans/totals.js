import { sum } from '../util/collections.js';
import { lateMinAt } from './following.js';
import { rounded } from './timetable.js';

export const plannedLateMin = (stop) => lateMinAt(stop.plannedArrival, stop.order);

export const totalsOfRoutes = (routes) => ({
  totalsKm: rounded(sum(routes, (route) => route.distanceKm)),
  totalsMin: rounded(sum(routes, (route) => route.durationMin)),
});

export function totalsOfDay({ plan, vans, waiting, held, unlisted }, lateMinOf = plannedLateMin) {
  const working = vans.filter((van) => van.stops.length > 0);
  const lateness = working.flatMap((van) => van.stops.map(lateMinOf));
  return {
    km: plan.totalsKm,
    minutes: plan.totalsMin,
    driveMin: rounded(sum(working, (van) => van.route.driveMin)),
    waitMin: rounded(sum(working, (van) => van.route.waitMin)),
    vehicles: working.length,
    stops: lateness.length,
    lateStops: lateness.filter(Boolean).length,
    lateMin: sum(lateness),
    unassigned: waiting.length + held.length + unlisted,
  };
}
