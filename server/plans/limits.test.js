import { LIMITS } from '@route-manager/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { insertOrders } from '../orders/queries.js';
import { sampleOrder } from '../testing/day.js';
import { openDesk, refusalOf } from './testing/desk.js';

test('a date with more orders than a plan can hold opens with some of them, and takes no more work', async () => {
  const { planOrders } = LIMITS;
  onTestFinished(() => void (LIMITS.planOrders = planOrders));
  LIMITS.planOrders = 2;
  const desk = await openDesk({ orders: 2 });
  await desk.dispatched();
  const more = Array.from({ length: 120 }, (_, n) => sampleOrder(desk.t.clock.now(), n));
  const [{ id: orderId }] = await insertOrders(desk.t.services.db, desk.org.id, more, desk.t.clock.now());

  const { totals, unassigned } = await desk.plan();
  expect([totals.unassigned, unassigned.length]).toEqual([120, 100]);
  const calls = { optimize: {}, simulations: {}, insert: { orderId } };
  for (const [call, body] of Object.entries(calls)) {
    expect(refusalOf(await desk.admin.send('POST', `/plans/${desk.id}/${call}`, body))).toBe('422 too_many_orders');
  }
});
