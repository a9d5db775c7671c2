// A new date or a cancel for many orders. An order that can't take it is reported, and the rest go on.
import { setImmediate } from 'node:timers/promises';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { Refusal } from '../util/errors.js';
import { sameDate } from '../orders/refusals.js';
import { windowOn } from '../util/org-time.js';
import { applyEdits, cancelOrder } from './order-edits.js';
import { currentStopOf } from './queries.js';

// Few enough that drivers' work, which waits for the same org, is not kept waiting.
const ORDERS_PER_CHANGE = 20;

/** `work(trx, order, stop, now)` must refuse before it writes. */
async function changeEach({ record }, orgId, orderIds, work) {
  const ids = [...new Set(orderIds)];
  const skipped = [];
  for (const some of inChunks(ids, ORDERS_PER_CHANGE)) {
    await record.change(orgId, async (trx, now) => {
      for (const id of some) {
        try {
          await work(trx, await findOwned(trx, 'orders', orgId, id), await currentStopOf(trx, id), now);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          skipped.push({ id, code: error.code, message: error.message });
        }
      }
    });
    await setImmediate();
  }
  return { changed: ids.length - skipped.length, skipped };
}

export const cancelOrders = (services, orgId, { orderIds }) => changeEach(services, orgId, orderIds, cancelOrder);

/** Each order keeps its hours, and leaves the route that it was on. */
export async function moveOrders(services, orgId, { orderIds, date }) {
  const { timezone } = await findOrg(services.db, orgId);
  return changeEach(services, orgId, orderIds, (trx, order, stop) => {
    const window = windowOn(timezone, date, order);
    if (order.needsNewDate && window.windowStart === order.windowStart) throw sameDate();
    return applyEdits(trx, order, stop, window, { leavesRoute: stop?.date !== date });
  });
}
