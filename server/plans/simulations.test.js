import { DAY, HOUR } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { startDay } from '../testing/server.js';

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
