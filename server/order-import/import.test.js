import { LIMITS } from '@route-manager/core/limits';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { fixture, useImportServer } from './testing/importing.js';

const newOrg = useImportServer();

const HEADER = 'Reference,Name,Address,lat,lng,Load';
const csv = (...rows) => [HEADER, ...rows].join('\n');
const many = (count, referenceOf) =>
  csv(...Array.from({ length: count }, (_, i) => `${referenceOf(i)},Customer ${i % 300},1 Quay,43.7,7.4,1`));
const statuses = ({ rows }) => rows.map((row) => row.status);
const jsonLines = (bytes) => String(bytes).trim().split('\n').map(JSON.parse);

function hugeZip() {
  const zip = Buffer.from(zipSync({ sheet: new Uint8Array(9) }, { level: 0 }));
  const declaredSize = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(2 ** 31, declaredSize);
  return zip;
}

describe('a preview', () => {
  test('stores nothing, and follows the columns that the planner chooses', async () => {
    const { upload, orders } = await newOrg();
    const columns = JSON.stringify({ notes: 'Priority', urgent: null, load: '' });
    const preview = await upload(fixture('day-first'), { preview: true, columns });
    expect(preview).toMatchObject({ imported: 0, counts: { ready: 3, refused: 1 }, ignored: ['Load #1', 'Notes'] });
    expect(preview.rows[1].order).toMatchObject({ notes: 'C', urgent: false, load: 1 });
    expect(await orders()).toEqual([]);
  });

  test('asks what the file leaves open, and the import is refused until it is answered', async () => {
    const { send, upload } = await newOrg();
    const file = 'Wer,Wo,lat,lng,Date\nAda,1 Quay,43.7,7.4,02/04/2027';
    const preview = await upload(file, { preview: true });
    expect(preview.questions.map((question) => question.option)).toEqual(['columns', 'dateOrder']);
    expect(preview).toMatchObject({ headers: ['Wer', 'Wo', 'lat', 'lng', 'Date'], rows: [] });

    const columns = JSON.stringify({ customerName: 'Wer', address: 'Wo' });
    expect(await send(file, { columns })).toMatchObject({
      status: 422,
      body: { error: { code: 'date_order_needed' } },
    });
    const { rows } = await upload(file, { columns, dateOrder: 'mdy' });
    expect(rows).toMatchObject([{ status: 'imported', order: { windowStart: '2027-02-03T23:00:00.000Z' } }]);
  });

  test('uses the columns that the org last imported these headers with', async () => {
    const [org, other] = [await newOrg(), await newOrg()];
    const file = 'Wer,Wo,Notes\nAda,1 Quay,Private';
    const columns = JSON.stringify({ customerName: 'Wer', address: 'Wo', notes: null });
    await org.upload(file, { columns, preview: true });
    expect((await org.upload(file, { preview: true })).questions).toHaveLength(1);
    await org.upload(file, { columns });
    expect(await org.upload('Wo,Wer,Notes\n2 Quay,Bo,Private', { preview: true })).toMatchObject({
      remembered: true,
      rows: [{ order: { customerName: 'Bo', notes: null } }],
    });
    expect((await other.upload(file, { preview: true })).questions).toHaveLength(1);
  });

  test('of the template uses every one of its columns', async () => {
    const { admin, upload } = await newOrg();
    const preview = await upload(await admin.get('/orders/import/template'), { preview: true });
    expect(preview).toMatchObject({ ignored: [], rows: [{ status: 'needs_pin', order: { barcodes: ['A1', 'A2'] } }] });
  });
});

describe('importing again', () => {
  test.each([
    ['with references', (i) => `R${i}`],
    ['without references, where some rows are alike', () => ''],
  ])('doubles nothing %s, even when imports race', async (_, referenceOf) => {
    const { upload, orders } = await newOrg();
    const file = many(450, referenceOf);
    const results = await Promise.all([upload(file), upload(file), upload(file)]);
    expect(results.reduce((sum, result) => sum + result.imported, 0)).toBe(450);
    expect((await upload(file)).counts).toMatchObject({ imported: 0, duplicate: 450 });
    expect(await orders()).toHaveLength(450);
  });

  test('leaves an edited order alone, brings a deleted one back, and adds a new row', async () => {
    const { admin, upload } = await newOrg();
    const rows = ['R1,Ada,1 Quay,43.7,7.4,1', ',Bo,2 Quay,43.7,7.4,1', ',Cy,3 Quay,43.7,7.4,1'];
    const [ada, bo, cy] = (await upload(csv(...rows))).rows.map((row) => row.order);
    await admin.patch(`/orders/${ada.id}`, { windowStart: '2027-04-20T08:00:00Z', windowEnd: '2027-04-20T09:00:00Z' });
    await admin.patch(`/orders/${bo.id}`, { customerName: 'Beau' });
    await admin.delete(`/orders/${cy.id}`);
    const again = await upload(csv(...rows, ',Bo,2 Quay,43.7,7.4,1'));
    expect(statuses(again)).toEqual(['duplicate', 'duplicate', 'imported', 'imported']);
    expect(again.rows[1]).toMatchObject({ order: { id: bo.id }, problems: [{ level: 'warning' }] });
  });

  test('knows the rows that were given a pin, and uses the pin for the next order there', async () => {
    const { admin, upload } = await newOrg();
    const held = ['R1,Ada,Blue door,,,1', ',Bo,Green door,0,0,1'];
    for (const { order } of (await upload(csv(...held))).rows) {
      await admin.post('/orders', { ...order, lat: 43.71, lng: 7.41, pinned: true });
    }
    const again = await upload(csv(...held, 'R2,Cy,blue  door,,,1'));
    expect(statuses(again)).toEqual(['duplicate', 'duplicate', 'imported']);
    expect(again.rows[2].order).toMatchObject({ lat: 43.71, lng: 7.41 });
  });

  test("doesn't take yesterday's number 1, moved to today, for today's", async () => {
    const { admin, upload } = await newOrg();
    const { rows } = await upload(csv('1,Ada,1 Quay,43.7,7.4,1'));
    await admin.post('/orders/move', { orderIds: [rows[0].order.id], date: '2027-03-19' });
    expect(statuses(await upload(csv('1,Bo,2 Quay,43.7,7.4,1'), { date: '2027-03-19' }))).toEqual(['imported']);
  });

  test('takes a reference on another date, or in another org, for another order', async () => {
    const [first, second] = [await newOrg(), await newOrg()];
    const file = csv('1,Ada,1 Quay,43.7,7.4,1');
    await first.upload(file);
    const nextDay = await first.upload(file, { date: '2027-03-19' });
    expect(nextDay.rows).toMatchObject([
      { status: 'imported', problems: [{ message: expect.stringContaining('03-18') }] },
    ]);
    expect((await second.upload(file)).rows).toMatchObject([{ status: 'imported', problems: [] }]);
  });
});

test('a reference repeated within a file is one order, and is refused if its details differ', async () => {
  const { upload } = await newOrg();
  const result = await upload(csv('R1,Ada,1 Quay,43.7,7.4,1', 'R1,Ada,1 Quay,43.7,7.4,1', 'R1,Ada,1 Quay,43.7,7.4,9'));
  expect(statuses(result)).toEqual(['imported', 'duplicate', 'refused']);
  expect(result.rows[2].problems[0].message).toBe('Reference "R1" is already on line 2, with other details.');
});

test('with progress, the reply counts the rows as they are saved and ends with the result or the error', async () => {
  const { upload } = await newOrg();
  const lines = jsonLines(await upload(many(450, String), { progress: true }));
  const saved = lines.filter((line) => line.progress?.stage === 'saving').map(({ progress }) => progress.done);
  expect(saved).toEqual([200, 400, 450]);
  expect(lines.at(-1).result.rows).toHaveLength(450);
  expect(jsonLines(await upload('', { progress: true })).at(-1).error.code).toBe('empty_file');
});

test('a file is read whatever type the browser gives it', async () => {
  const { send } = await newOrg();
  expect((await send(fixture('day-first'), {}, 'application/vnd.ms-excel')).body.imported).toBe(3);
});

test.each([
  ['too many bytes', () => 'x'.repeat(LIMITS.importBytes + 1), {}, 413, '20 MB'],
  ['too many rows', () => csv('a,b\n'.repeat(LIMITS.importRows + 1)), {}, 413, '50000 rows'],
  ['too many blank lines', () => csv('\r\n'.repeat(LIMITS.importLines)), {}, 413, 'lines, blank or not'],
  ['a huge sheet', hugeZip, {}, 413, 'unpacked'],
  ['too many columns', () => HEADER + ',x'.repeat(LIMITS.importColumns), {}, 413, '200 columns'],
  ['nothing in it', () => ' \n,,\n', {}, 422, 'empty'],
  ['no header', () => 'Ada,1 Quay,43.7,7.4', {}, 422, 'Line 1 holds an order'],
  ['another format', () => '%PDF-1.7\n', {}, 422, 'This is a PDF'],
  ['a mapping to a missing column', csv, { columns: '{"notes":"Memo"}' }, 422, '"Memo", which is not in the file'],
  ['a mapping to an unknown field', csv, { columns: '{"colour":"Name"}' }, 422, 'columns'],
  ['a mapping that is not JSON', csv, { columns: '{' }, 422, 'must be JSON'],
])('a file with %s is refused with the cause', async (_, file, query, status, words) => {
  const reply = await (await newOrg()).send(file(), query);
  expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringContaining(words)]);
});

test('a row that was imported, and that a later export calls cancelled, warns until its order is deleted', async () => {
  const { admin, upload, orders } = await newOrg();
  const file = (status) => `Name,Financial Status,Shipping Name,Address,Lat,Lng\n#1,${status},Ada,1 Quay,43.73,7.41`;
  const levels = async () => (await upload(file('refunded'))).rows[0].problems.map(({ level }) => level);
  expect(await levels()).toEqual(['notice']);
  await upload(file('paid'));
  expect(await levels()).toEqual(['notice', 'warning']);
  await admin.delete(`/orders/${(await orders())[0].id}`);
  expect(await levels()).toEqual(['notice']);
});
