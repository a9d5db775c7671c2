import { NOTHING_SAID } from '@route-manager/core/said';
import { awaitsCheckOut, isElsewhere } from '@route-manager/core/stop-state';
import { keepCopies } from './copies.js';
import { assumeCheckOut, takeBackCheckIn } from './loose-ends.js';
import { stopRows } from './queries.js';
import { entrustStops, reviseRoute, setRoute, setStop } from './writes.js';

/**
 * Gives a route to another driver. What the former one said of it goes with them, but their visits stay theirs, and they can
 * still report work on the stops that they were sent. Whatever the new driver had done on the route now counts as this van's.
 */
export async function changeDriver(trx, route, driverId, now) {
  const { collected, revision } = route.said;
  const said = { ...NOTHING_SAID, collected, revision: revision + 1 };
  await keepCopies(trx, trx.selectFrom('stops').where('stops.routeId', '=', route.id));
  await setRoute(trx, route.id, { driverId, said, lastHeardAt: null });
  reviseRoute(trx, route.id);
  if (!route.dispatchedAt) return;
  await entrustStops(trx, route.id);
  for (const stop of await stopRows(trx, route.id)) {
    const elsewhere = isElsewhere(stop, driverId);
    if (awaitsCheckOut(stop)) await assumeCheckOut(trx, stop);
    else if (elsewhere && stop.status === 'CheckedIn') await takeBackCheckIn(trx, stop, now);
    else if (elsewhere !== stop.elsewhere) await setStop(trx, stop.id, { elsewhere, revision: stop.revision + 1 });
  }
}
