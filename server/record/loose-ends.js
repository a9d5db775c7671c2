// Visits that a driver began and never ended: a forgotten check-out, and a check-in at a stop that is no longer theirs.
import { FORGOTTEN_CHECKOUT_MS, forgottenCheckOuts, isOnRoute } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { stopRows } from './queries.js';
import { reopen } from './reopen.js';
import { setStop, withFlags } from './writes.js';

/** Records the check-outs that `stops` show to have been forgotten by `now`. */
export async function recordForgottenCheckOuts(trx, stops, now) {
  for (const { id, ...changes } of forgottenCheckOuts(stops.filter(isOnRoute), now)) {
    await setStop(trx, id, { ...changes, revision: stops.find((stop) => stop.id === id).revision + 1 });
  }
}

/** Offers a checked-in stop to its route's driver again. The outcome of the driver who left it is still accepted. */
export const takeBackCheckIn = (trx, stop, now) =>
  reopen(trx, stop, { now, changes: { flags: withFlags(stop, 'left_checked_in'), removed: stop.removed } });

/** No later event shows these, so the clock finds them. */
export async function tieLooseEnds({ db, record, now }) {
  const before = toIso(now() - FORGOTTEN_CHECKOUT_MS);
  const routes = db.selectFrom('routes').innerJoin('stops', 'stops.routeId', 'routes.id');
  const found = routes.select(['routes.id', 'routes.orgId']).distinct();
  const notCheckedOut = found.where('finishedAt', 'is', null).where('checkOutAt', 'is', null);
  const begunElsewhere = found.where('elsewhere', '=', true).where('status', '=', 'CheckedIn');
  const due = [
    ...(await notCheckedOut.where('outcomeAt', '<=', before).execute()),
    ...(await begunElsewhere.where('checkInAt', '<=', before).execute()),
  ];
  for (const route of due) {
    await record.change(route.orgId, async (trx, at) => {
      const stops = await stopRows(trx, route.id);
      await recordForgottenCheckOuts(trx, stops, at);
      const isLeft = (stop) => stop.elsewhere && stop.status === 'CheckedIn' && stop.checkInAt <= before;
      for (const stop of stops.filter(isLeft)) await takeBackCheckIn(trx, stop, at);
    });
  }
}
