import iconv from 'iconv-lite';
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

test('a UTF-8 file with one accent is read as such, wherever the accent is', async () => {
  const { rows, assumptions, upload } = await importFixture('one-accent');
  expect([rows[0].order.customerName, assumptions]).toEqual(['José García', []]);
  const late = `Name,Address,Notes\n${`Ann,1 Quay,${'x'.repeat(900)}\n`.repeat(300)}José,2 Quay`;
  expect((await upload(late, { preview: true })).rows.at(-1).order.customerName).toBe('José');
});

test('a file that is not Unicode says how it was read, and takes a correction', async () => {
  const { assumptions, upload } = await importFixture('french-excel');
  expect(assumptions).toMatchObject([{ option: 'encoding', message: expect.stringContaining('Windows-1252') }]);
  const polish = iconv.encode('Name,Address\nŁucja Wąs,1 Quay', 'cp1250');
  for (const { value: encoding } of assumptions[0].choices) {
    const { rows } = await upload(polish, { encoding, preview: true });
    expect(rows[0].order.customerName === 'Łucja Wąs').toBe(encoding === 'cp1250');
  }
});

test("a shop's export imports as it is, and its orders are known in the next day's export", async () => {
  const { imported, rows, ignored, upload } = await importFixture('shop-items');
  const defaults = { ...window('03-17T23:00', '03-18T23:00'), load: 1, barcodes: [] };
  const wren = { customerName: 'Wren Orrel', address: '6 Rue des Roses, 2e étage, Monaco, 98000', lat: 43.7415 };
  const vida = { customerName: 'Vida Lunn', address: '11 Rue Grimaldi', customerPhone: '+377 99 00 00 03' };
  expect(imported).toBe(2);
  expect(rows).toMatchObject([
    { line: 2, order: { reference: '#2201', ...wren, customerPhone: '+377 99 00 00 02', ...defaults }, problems: [] },
    { line: 4, status: 'skipped', problems: [problem('notice', 'Cancelled at', 'skipped as cancelled')] },
    { line: 5, order: { reference: '#2203', ...vida }, problems: [problem('notice', 'Shipping Address1', 'billing')] },
  ]);
  expect(ignored).toEqual(['Created at', 'Lineitem quantity', 'Lineitem name', 'Lineitem sku']);
  const nextDay = await upload(fixture('shop-items'), { date: '2027-03-19' });
  expect(statuses(nextDay.rows)).toEqual(['duplicate', 'skipped', 'duplicate']);
});

test('a company stays out of a name, "1-3" is in the afternoon, and swapped coordinates are held', async () => {
  const { rows, upload } = await importFixture('looks-right');
  const jo = { customerName: 'Jo Smith', address: '3 Rue des Roses, Acme Ltd' };
  expect(rows).toMatchObject([
    {
      order: { ...jo, ...window('03-18T08:00', '03-18T16:00') },
      problems: [problem('warning', 'Slot', '09:00–17:00')],
    },
    { order: { customerName: 'Kit Jones', ...window('03-18T12:00', '03-18T14:00') } },
    { status: 'needs_pin', order: { lat: null }, problems: [problem('warning', 'Lat', 'look swapped')] },
    { status: 'imported', order: window('03-18T13:00', '03-18T15:00') },
  ]);
  const atNight = await upload(fixture('looks-right'), { clock: 24, preview: true });
  expect(atNight.rows[1].order).toMatchObject(window('03-18T00:00', '03-18T02:00'));
});

test('a workbook is read from the sheet that holds the orders, which the preview names', async () => {
  const { upload } = await newOrg();
  const file = fixture('workbook', 'xlsx');
  const { rows, assumptions } = importShape.parse(await upload(file));
  expect(assumptions).toMatchObject([{ option: 'sheet', message: expect.stringContaining('"Thursday"') }]);
  const typed = { reference: '007', customerName: 'José García', customerPhone: '+377 99 00 00 01', urgent: true };
  expect(rows).toMatchObject([
    { line: 4, order: { ...typed, ...window('04-02T06:20', '04-02T12:40'), load: 1.125, barcodes: ['4006381333931'] } },
    { line: 6, order: { reference: '8', ...window('03-18T08:00', '03-18T10:00'), load: 1250 } },
    { line: 7, status: 'refused', problems: [problem('error', 'Barcodes', 'dropped digits')] },
  ]);
  expect((await upload(file, { sheet: 'Friday' })).rows).toMatchObject([{ order: { customerName: 'Di Lune' } }]);
  expect((await upload(file, { sheet: 'Monday' })).error.message).toContain('not in the file');
  expect((await upload(file.subarray(0, 2000))).error.message).toContain('damaged workbook');
});
