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

async function tieLooseEnd(trx, { id, routeId, revision }, now) {
  const stops = await stopRows(trx, routeId);
  const stop = stops.find((each) => each.id === id);
  if (stop?.revision !== revision) return;
  if (stop.status === 'CheckedIn') await takeBackCheckIn(trx, stop, now);
  // No later check-in on this route would show that another van's driver has left.
  else if (stop.elsewhere) await assumeCheckOut(trx, stop);
  else await recordForgottenCheckOuts(trx, stops, now);
}

/** No later event shows these, so the clock finds them. It finds only what it will then settle, so none is found twice. */
export async function tieLooseEnds({ db, record, now }) {
  const before = toIso(now() - STOPPED_MS);
  const stops = db.selectFrom('stops').select(['stops.id', 'stops.routeId', 'stops.orgId', 'stops.revision']);
  const left = db
    .selectFrom('stops as other')
    .select('other.id')
    .whereRef('other.routeId', '=', 'stops.routeId')
    .where('other.status', '=', 'Pending')
    .where('other.removed', 'is', null);
  const notCheckedOut = stops
    .where('checkOutAt', 'is', null)
    .where('outcomeAt', '<=', before)
    .where((eb) => eb.or([eb.ref('elsewhere'), eb.not(eb.exists(left))]));
  const abandoned = stops
    .where('elsewhere', 'in', [true, false])
    .where('status', '=', 'CheckedIn')
    .where('checkInAt', '<=', before)
    .where((eb) => eb('elsewhere', '=', true).or('formerWindow', 'is not', null));
  for (const stop of [...(await notCheckedOut.execute()), ...(await abandoned.execute())]) {
    await record.change(stop.orgId, (trx, at) => tieLooseEnd(trx, stop, at));
  }
}
