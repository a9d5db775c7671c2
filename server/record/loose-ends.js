// Visits that a driver began and never ended: a forgotten check-out, and a check-in at a stop that is no longer theirs.
import { STOPPED_MS } from '@route-manager/core/policy';
import { forgottenCheckOuts, isOnRoute } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { stopRows } from './queries.js';
import { reopen } from './visits.js';
import { setStop } from './writes.js';

export const assumeCheckOut = (trx, { id, outcomeAt, revision }) =>
  setStop(trx, id, { checkOutAt: outcomeAt, checkOutAssumed: true, revision: revision + 1 });

/** Records the check-outs that `stops` show to have been forgotten by `now`. */
export async function recordForgottenCheckOuts(trx, stops, now) {
  const ids = forgottenCheckOuts(stops.filter(isOnRoute), now).map(({ id }) => id);
  for (const stop of stops.filter(({ id }) => ids.includes(id))) await assumeCheckOut(trx, stop);
}

/** Offers a checked-in stop to its route's driver again. The outcome of the driver who left it is still accepted. */
export const takeBackCheckIn = (trx, stop, now) => reopen(trx, stop, { now, flag: 'left_checked_in' });

/** No later event shows these, so the clock finds them. It finds only what it will then settle, so none is found twice. */
export async function tieLooseEnds({ db, record, now }) {
  const before = toIso(now() - STOPPED_MS);
  const stops = db.selectFrom('stops').select(['stops.id', 'stops.routeId', 'stops.orgId']);
  const left = db
    .selectFrom('stops as other')
    .select('other.id')
    .whereRef('other.routeId', '=', 'stops.routeId')
    .where('other.status', '=', 'Pending')
    .where('other.removed', 'is', null);
  const lastOfRoute = stops
    .where('checkOutAt', 'is', null)
    .where('outcomeAt', '<=', before)
    .where((eb) => eb.and([eb.not(eb.ref('elsewhere')), eb.not(eb.exists(left))]));
  for (const { routeId, orgId } of await lastOfRoute.execute()) {
    await record.change(orgId, async (trx, at) => recordForgottenCheckOuts(trx, await stopRows(trx, routeId), at));
  }

  // No later check-in on this route shows that another van's driver has left.
  const byAnotherVan = stops.where('checkOutAt', 'is', null).where('outcomeAt', '<=', before).where('elsewhere', '=', true);
  for (const { id, routeId, orgId } of await byAnotherVan.execute()) {
    await record.change(orgId, async (trx) => {
      const stop = (await stopRows(trx, routeId)).find((each) => each.id === id && each.outcomeAt && !each.checkOutAt);
      if (stop) await assumeCheckOut(trx, stop);
    });
  }

  const abandoned = stops
    .where('elsewhere', 'in', [true, false])
    .where('status', '=', 'CheckedIn')
    .where('checkInAt', '<=', before)
    .where((eb) => eb('elsewhere', '=', true).or('formerWindow', 'is not', null));
  for (const { id, routeId, orgId } of await abandoned.execute()) {
    await record.change(orgId, async (trx, at) => {
      const stop = (await stopRows(trx, routeId)).find((each) => each.id === id && each.status === 'CheckedIn');
      if (stop) await takeBackCheckIn(trx, stop, at);
    });
  }
}
