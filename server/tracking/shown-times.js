// Keeps the time that a customer sees steady. Times are `{ etaAt, from, to }` in epoch milliseconds. Each route's are
// stored, so that they stay steady from one server process to the next.
import { MINUTE, toIso } from '@route-manager/core/time';

const ROUND_RANGES_FROM_MS = 20 * MINUTE;

/** A twentieth of the time still to wait, from one minute to three. */
const smallChangeMs = (waitMs) => Math.min(3 * MINUTE, Math.max(MINUTE, waitMs / 20));

/** The times to show: those `shown` already, unless the timeline's differ by enough to matter. */
function steadyTimes(shown, { stop, etaAt, from, to }, now) {
  if (!shown) return { etaAt, from, to };
  const small = smallChangeMs(etaAt - now);
  const dueBy = Date.parse(stop.promise?.end ?? stop.order.windowEnd);
  const holds =
    Math.abs(etaAt - shown.etaAt) <= small &&
    Math.max(Math.abs(from - shown.from), Math.abs(to - shown.to)) <= 2 * small &&
    shown.etaAt >= Date.parse(stop.order.windowStart) &&
    // A broken promise is never a small change.
    (etaAt <= dueBy || shown.etaAt > dueBy);
  return holds ? shown : { etaAt, from, to };
}

const save = (db, row) =>
  db
    .insertInto('shownTimes')
    .values(row)
    .onConflict((conflict) => conflict.column('routeId').doUpdateSet({ times: row.times, updatedAt: row.updatedAt }))
    .execute();

/** The times to show for the stops that a snapshot's van has yet to reach, by stop id. */
export async function shownTimesFor({ db, log }, { route, arrivals, asOf, refined }) {
  const ahead = [...arrivals.values()].filter(({ stop }) => stop);
  if (ahead.length === 0) return {};
  const stored = await db.selectFrom('shownTimes').select('times').where('routeId', '=', route.id).executeTakeFirst();
  const times = Object.fromEntries(ahead.map((item) => [item.id, steadyTimes(stored?.times[item.id], item, asOf)]));
  // Times that await the router's answer are not kept. A page must still open when the disk is full.
  if (!refined && ahead.some(({ id }) => times[id] !== stored?.times[id])) {
    await save(db, { routeId: route.id, times, updatedAt: toIso(asOf) }).catch((error) =>
      log.warn({ err: error }, "Customers' times could not be saved"),
    );
  }
  return times;
}

/** Times as they are printed: none before `earliest`, and a range in round minutes that holds the ETA. */
export function printedTimes(times, earliest) {
  const etaAt = Math.max(times.etaAt, earliest);
  const step = times.to - times.from >= ROUND_RANGES_FROM_MS ? 5 * MINUTE : MINUTE;
  const round = (ms) => Math.round(ms / step) * step;
  return {
    etaAt,
    from: Math.min(etaAt, Math.max(round(times.from), earliest)),
    to: Math.max(round(times.to), etaAt + MINUTE),
  };
}
