import { DAY, HOUR } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { optimize } from '../testing/day.js';
import { startDay } from '../testing/server.js';
import { inTurn, openDesk, stopOf } from './testing/desk.js';

test("an untouched copy has its plan's totals, also once a rescheduled order has left for another day", async () => {
  const { t, admin, drive, plan, stops } = await startDay();
  await drive.reschedule(stops[0]);
  await admin.patch(`/orders/${stops[0].orderId}`, {
    windowStart: t.clock.iso(DAY),
    windowEnd: t.clock.iso(DAY + HOUR),
  });
  const { totals, simulation } = await admin.post(`/plans/${plan.id}/simulations`);
  expect(totals).toEqual({ ...simulation.baseline, stops: 3 });
});

test('both sides are planned alike, so a day under way with no change shows no difference', async () => {
  const desk = await openDesk({ orders: inTurn(3), vans: 2 });
  const plan = await desk.dispatched();
  desk.setClock('09:00');
  await desk.vans[0].drive.deliver(stopOf(plan, 1));
  await desk.optimize();
  await desk.admin.delete(`/vehicles/${desk.vans[0].id}`);
  const copy = () => desk.admin.post(`/plans/${desk.id}/simulations`);

  const { totals, simulation } = await optimize(desk.admin, (await copy()).id);
  expect(totals).toEqual({ ...simulation.baseline, stops: 3, lateStops: 0 });
  expect(simulation.vehicles).toMatchObject([{ name: 'Van 2' }]);

  const { id } = await copy();
  await desk.admin.patch(`/simulations/${id}`, { removeOrderIds: [desk.orders[0].id] });
  expect(await optimize(desk.admin, id)).toMatchObject({ totals: { stops: 2 }, simulation: { baseline: totals } });
});
