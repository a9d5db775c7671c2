import { expect, test } from 'vitest';
import { startDay } from '../testing/server.js';
import { forecastsOn, saveForecasts } from './queries.js';

test('two processes store the same forecasts at once, each in its own order', async () => {
  const { t, admin, date } = await startDay({ stops: 1 });
  const { orgId } = admin.user;
  for (let period = 0; period < 5; period++) {
    const rows = Array.from({ length: 1000 }, (_, n) => ({ routeId: `r${n}`, period, orgId, date, told: '{}' }));
    await Promise.all([rows, rows.toReversed()].map((batch) => saveForecasts(t.services.db, batch)));
  }
  expect((await forecastsOn(t.services.db, orgId, date)).filter(({ told }) => told === '{}')).toHaveLength(5000);
});
