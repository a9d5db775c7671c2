import { randomUUID } from 'node:crypto';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { followStatus } from './order-after-outcome.js';
import { stopRows } from './queries.js';
import { reviseStop, seqOnReturn } from './writes.js';

/**
 * Puts a stop back to Pending as a new attempt. The old attempt keeps its events and proof. `by` is the planner who asked
 * for it, if one did, and `changes` are more fields to set.
 */
export async function reopen(trx, stop, { now, by, changes }) {
  const order = await findOwned(trx, 'orders', stop.orgId, stop.orderId);
  const others = (await stopRows(trx, stop.routeId)).filter(({ id }) => id !== stop.id);
  const at = toIso(now);
  const attempt = stop.attempt + 1;
  const reopened = await reviseStop(trx, stop.id, {
    ...UNTOUCHED,
    attempt,
    seq: seqOnReturn(stop, others),
    elsewhere: false,
    removed: stop.removed === 'cancelled' ? stop.removed : null,
    reopenedAt: at,
    reopenedFrom: stop.status,
    revision: stop.revision + 1,
    ...changes,
  });
  if (by) {
    const event = { id: randomUUID(), stopId: stop.id, userId: by.id, type: 'reopen', attempt, at, receivedAt: at };
    await trx.insertInto('stopEvents').values(event).execute();
  }
  await followStatus(trx, reopened, order);
}
