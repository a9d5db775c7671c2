import { expect, test } from 'vitest';
import { importShape } from './shapes.js';
import { fixture, useImportServer } from './testing/importing.js';

const newOrg = useImportServer();

async function importFixture(name, query) {
  const org = await newOrg();
  const result = await org.upload(fixture(name), query);
  importShape.parse(result);
  return { ...org, ...result };
}

const statuses = (rows) => rows.map((row) => row.status);
const window = (start, end) => ({ windowStart: `2027-${start}:00.000Z`, windowEnd: `2027-${end}:00.000Z` });
const problem = (level, column, words) => ({ level, column, message: expect.stringContaining(words) });

test('a day-first file imports its deliveries, refuses its pickup, and adds nothing the second time', async () => {
  const { imported, rows, upload, orders, t } = await importFixture('day-first');
  expect(imported).toBe(3);
  expect(rows).toMatchObject([
    { line: 2, order: { reference: 'OR-101', ...window('03-18T07:00', '03-18T09:00'), load: 4, notes: 'Ring twice' } },
    { order: { reference: 'OR-102', urgent: true, serviceMin: 10 } },
    { order: { ...window('04-02T11:00', '04-02T13:00'), load: 1.5, urgent: false } },
    { line: 5, status: 'refused', problems: [problem('error', 'Order type', 'a pickup')] },
  ]);
  const again = await upload(fixture('day-first'));
  expect([again.imported, ...statuses(again.rows)]).toEqual([0, 'duplicate', 'duplicate', 'duplicate', 'refused']);
  expect(await orders()).toMatchObject([rows[0].order, rows[1].order]);
  expect(await t.services.db.selectFrom('notifications').selectAll().execute()).toEqual([]);
});

test('an address split over columns is joined, and a one-sided window runs to the edge of the day', async () => {
  const { imported, rows, ignored } = await importFixture('split-address');
  expect(imported).toBe(3);
  expect(ignored).toEqual(['Proof of delivery']);
  expect(rows[0].order.address).toBe('6 Rue Princesse Caroline, Apt 3B, Monaco, 98000, Monaco');
  expect(rows).toMatchObject([
    { line: 2, order: { notes: 'Gate code 0042, then left\nAsk for "Edda"' } },
    { line: 4, order: window('03-18T09:30', '03-18T23:00') },
    { line: 5, order: { ...window('03-17T23:00', '03-18T11:00'), serviceMin: 5, load: 1 } },
  ]);
});

test('a French Excel file keeps its accents, decimal commas and times', async () => {
  const columns = JSON.stringify({ customerName: 'Nom', windowStart: 'debut' });
  const { imported, rows } = await importFixture('french-excel', { columns });
  expect(imported).toBe(3);
  expect(rows.map((row) => row.order)).toMatchObject([
    {
      customerName: 'Séverine Brûlac',
      ...window('03-18T08:30', '03-18T10:00'),
      load: 2.5,
      notes: '2e étage; à gauche',
    },
    { address: '1 Avenue d’Ostende, Monaco', ...window('03-18T13:00', '03-18T15:00'), notes: '12 € déjà payés' },
    { customerName: 'Maëlle Cœurvil', lat: 43.734, lng: 7.4135, load: 0.75 },
  ]);
});

test('references and barcodes keep their zeros, and one that a spreadsheet rounded is refused', async () => {
  const { imported, rows } = await importFixture('excel-barcodes');
  expect(imported).toBe(3);
  expect(rows).toMatchObject([
    { order: { reference: '00071', barcodes: ['012345678905'], customerEmail: 'ulla@example.com' } },
    { order: { barcodes: ['A1', 'A2', 'A3'] } },
    { line: 4, status: 'refused', problems: [problem('error', 'Barcodes', '"4.00638E+12"')] },
    { order: { barcodes: ['B7', 'B7'] } },
  ]);
});

test('each bad row names its line, column and cause, and the good rows import', async () => {
  const { rows, orders } = await importFixture('bad-rows');
  expect(rows).toMatchObject([
    { status: 'imported', order: { load: 0 } },
    { line: 3, status: 'refused', problems: [problem('error', 'windowEnd', 'must be after the start')] },
    { line: 4, status: 'refused', problems: [problem('error', 'load', 'must be 0 or more, but is "-2"')] },
    { status: 'needs_pin', order: { lat: null, lng: null }, problems: [problem('warning', 'address', 'Drop a pin')] },
    {
      status: 'imported',
      order: { customerEmail: null },
      problems: [problem('warning', 'customerEmail', 'not an email')],
    },
  ]);
  expect((await orders()).map((order) => order.reference).sort()).toEqual(['B-1', 'B-5']);
});

test('an hour that the clocks skip is refused, and one that they repeat is taken the first time', async () => {
  const { rows, orders } = await importFixture('clock-changes');
  expect(rows).toMatchObject([
    { status: 'imported', order: window('03-27T22:00', '03-28T00:00') },
    { status: 'imported', order: window('03-28T00:30', '03-28T01:30') },
    { status: 'refused', problems: [problem('error', 'windowStart', 'does not exist')] },
    { status: 'imported', order: window('03-27T23:30', '03-28T00:30') },
    {
      status: 'imported',
      order: window('10-31T00:30', '10-31T03:00'),
      problems: [problem('notice', 'windowStart', 'twice')],
    },
  ]);
  expect((await orders('2027-03-28')).map((order) => order.reference).sort()).toEqual(['N-2', 'N-4']);
});
