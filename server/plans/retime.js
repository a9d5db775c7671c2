import { ownedBy } from '../db/owned.js';
import { amendPlan } from './amend.js';
import { saveOutings } from './save.js';
import { timeOutings } from './timetable.js';
import { asItStands, locateVans } from './vans.js';

/** Brings a route's planned arrivals and totals up to date with its orders. The order of its stops stays. */
export async function retime(services, orgId, routeId) {
  const route = await ownedBy(services.db, 'routes', orgId)
    .select('planId')
    .where('id', '=', routeId)
    .executeTakeFirst();
  // A draft's route is gone once its last stop is.
  if (!route) return;
  await amendPlan(services, orgId, route.planId, async (day) => {
    const van = (await locateVans(services, day)).find(({ route }) => route?.id === routeId);
    if (!van) return null;
    const outings = await timeOutings(services.maps, [asItStands(van)]);
    return { vans: [van], write: (trx, touch) => saveOutings(trx, touch, { day, outings, now: services.now() }) };
  });
}
