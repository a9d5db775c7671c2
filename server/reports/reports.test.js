import { HOUR, MINUTE } from '@route-manager/core/time';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createTestOrg } from '../testing/day.js';
import { startDay } from '../testing/server.js';
import { asText } from './csv.js';

async function rowsOf(client, from, to = from) {
  const file = await client.get(`/reports/stops.csv?from=${from}&to=${to}`);
  return Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
}

test("the results give each stop's outcome and real times on the org's clock, and the van's hours", async () => {
  const { t, admin, drive, date, plan, stops } = await startDay({
    timezone: 'Europe/Paris',
    stops: Array(4).fill({ customerName: 'José "Pepe",\nGarcía', address: '=1+1', barcodes: ['007', 'B'] }),
  });
  await admin.post(`/plans/${plan.id}/simulations`);
  await admin.delete(`/orders/${stops[3].order.id}`);
  t.clock.advance(HOUR);
  await drive.checkIn(stops[0]);
  t.clock.advance(4 * MINUTE);
  await drive.complete(stops[0], { handover: { to: 'neighbour', detail: '@no. 4' }, missing: ['007'] });
  await drive.checkIn(stops[1]);
  await drive.reschedule(stops[1], { note: '-dog' });
  t.clock.advance(10 * HOUR);
  await drive.deliver(stops[2]);

  expect(await rowsOf(admin, date)).toMatchObject([
    {
      Date: '2027-03-18',
      Reference: stops[0].order.reference,
      Customer: 'José "Pepe",\nGarcía',
      Address: "'=1+1",
      Outcome: 'Completed in part',
      Handover: 'A neighbour',
      'Handover detail': "'@no. 4",
      'Missing items': "'007",
      'Window start': '2027-03-18 08:00:00',
      'Window end': '2027-03-18 18:00:00',
      'Check-in time': '2027-03-18 09:00:00',
      'Outcome time': '2027-03-18 09:04:00',
      'Check-out time': '',
      'On time': 'Yes',
      Driver: 'Driver 1',
      Van: 'Van 1',
    },
    { Outcome: 'Rescheduled', Reason: 'Nobody home', 'Reason note': "'-dog", 'On time': '' },
    { Outcome: 'Completed', 'Check-out time': '2027-03-18 19:04:00', 'On time': 'No' },
    { Outcome: 'Cancelled', 'Check-in time': '' },
  ]);
  const { routes } = await admin.get(`/live?date=${date}`);
  expect(routes[0].results).toMatchObject([{ minutes: 604, delivered: 2, onTime: 1 }]);

  // The missed attempt stays on its own date, with the window that it had.
  const newDate = { windowStart: '2027-03-19T08:00:00Z', windowEnd: '2027-03-19T12:00:00Z' };
  await admin.patch(`/orders/${stops[1].order.id}`, newDate);
  expect((await rowsOf(admin, '1970-01-01', '2199-12-31'))[1]['Window end']).toBe('2027-03-18 18:00:00');
  expect(await rowsOf(admin, '2027-03-19')).toEqual([]);
  expect(await rowsOf((await createTestOrg(t)).admin, date)).toEqual([]);
  const backwards = await admin.send('GET', `/reports/stops.csv?from=${date}&to=2027-03-17`);
  expect(backwards.body.error.message).toBe('to must not be before the first date.');
});

test('text gets an apostrophe only where a spreadsheet would run or rewrite it', () => {
  const changed = '=A1|+44 20|-1|@x| =1|=1\n2|\tx|00123|123456789012|1E5|3-4|1/2|1.50|10%|2 pm|MAR1|1-Sep|true';
  const kept = "1001|#1001|R-1|E1|12 Harbour Road|4 May Street|May|Mark 1|O'Neil|a=b";
  for (const text of changed.split('|')) expect(asText(text)).toBe(`'${text}`);
  for (const text of kept.split('|')) expect(asText(text)).toBe(text);
  expect(asText('Ann;=A1; b;"@c\n+1')).toBe(`Ann;'=A1; b;'"@c\n'+1`);
});
