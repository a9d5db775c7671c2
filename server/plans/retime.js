import { findRoute } from '../record/queries.js';
import { amendPlan } from './amend.js';
import { saveOutings } from './save.js';
import { timeOutings } from './timetable.js';
import { asItStands, isNamed, locateVans } from './vans.js';

/** Brings a route's planned arrivals and totals up to date with its orders. The order of its stops stays. */
export async function retime(services, orgId, routeId) {
  const route = await findRoute(services.db, routeId);
  const propose = async (day) => {
    const vans = await locateVans(services, day);
    const outings = await timeOutings(services.maps, vans.map(asItStands));
    return { vans, write: (trx) => saveOutings(trx, { day, outings }) };
  };
  // A draft's route is gone once its last stop is.
  if (route) await amendPlan(services, orgId, route.planId, propose, (van) => isNamed(van, { routeId }));
}
