// A new date or a cancel for many orders. An order that can't take it is reported, and the rest go on.
import { setImmediate } from 'node:timers/promises';
import { findOrg } from '../accounts/orgs.js';
import { inChunks } from '../db/portable.js';
import { Refusal } from '../util/errors.js';
import { sameDate } from '../orders/refusals.js';
import { dateIn, windowOn } from '../util/org-time.js';
import { applyEdits, cancelOrder, onOrder } from './order-edits.js';
import { pastDate } from './refusals.js';

// Few enough that drivers' work, which waits for the same org, is not kept waiting.
const ORDERS_PER_CHANGE = 20;

/** `work(trx, id, now)` must refuse before it writes. */
export async function changeEach({ record }, orgId, givenIds, work) {
  const ids = [...new Set(givenIds)];
  const skipped = [];
  for (const some of inChunks(ids, ORDERS_PER_CHANGE)) {
    await record.change(orgId, async (trx, now) => {
      for (const id of some) {
        try {
          await work(trx, id, now);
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

export const cancelOrders = (services, orgId, { orderIds }) =>
  changeEach(services, orgId, orderIds, onOrder(orgId, cancelOrder));

/** Each order keeps its hours, and leaves the route that it was on. */
export async function moveOrders(services, orgId, { orderIds, date }) {
  const { timezone } = await findOrg(services.db, orgId);
  if (date < dateIn(timezone, services.now())) throw pastDate('date');
  function move(trx, order, stop) {
    const window = windowOn(timezone, date, order);
    if (order.needsNewDate && window.windowStart === order.windowStart) throw sameDate();
    return applyEdits(trx, order, stop, window, { leavesRoute: stop?.date !== date });
  }
  return changeEach(services, orgId, orderIds, onOrder(orgId, move));
}
