// Brings a route into line with its orders and its van, after an edit to either.
import { withoutLater } from '@route-manager/core/said';
import { findRoute } from '../record/queries.js';
import { dropHeading, movedByPlanner } from '../record/writes.js';
import { changePlan, saveSchedules } from './change.js';
import { openRoute, sequenceOf, withEdited } from './placing.js';
import { scheduleAll } from './schedule.js';
import { asItStands, isNamed, locateVans } from './vans.js';

/** The van's sequence with one stop in its best place, or null if that is where it is. */
async function withStopMoved(maps, van, id) {
  const { facts, standing } = van;
  const heading = standing.heading?.id === id ? null : standing.heading;
  const said = { ...withoutLater(facts.said, id), heading: heading && facts.said.heading };
  const freed = { ...van, facts: { ...facts, said }, standing: { ...standing, heading } };
  const route = await openRoute(maps, van, { editedId: id });
  const best = await withEdited(route, freed, id);
  return best === route ? null : sequenceOf(best);
}

/**
 * `editedId` is a stop with a new window or address. It alone may move, even if its driver was heading for it or had put
 * it off. With `leavesAfresh`, a dispatched van is given a new time to leave, as a draft's is.
 */
export async function retime(services, orgId, routeId, { editedId, leavesAfresh } = {}) {
  const route = await findRoute(services.db, routeId);
  const propose = async (day) => {
    const vans = await locateVans(services, day);
    if (vans.length === 0) return null;
    const van = leavesAfresh ? { ...vans[0], keepsDeparture: false, hasLeft: vans[0].standing.hasLeft } : vans[0];
    const moved = van.pending.some(({ id }) => id === editedId) && (await withStopMoved(services.maps, van, editedId));
    const schedules = await scheduleAll(services.maps, [moved || asItStands(van)]);
    return {
      vans,
      async write(trx) {
        await saveSchedules(trx, day, schedules);
        if (moved && van.standing.heading?.id === editedId) await dropHeading(trx, van.route);
        if (moved) await movedByPlanner(trx, editedId);
      },
    };
  };
  // A draft's route is gone once its last stop is.
  if (route) await changePlan(services, orgId, route.planId, propose, (van) => isNamed(van, { routeId }));
}
