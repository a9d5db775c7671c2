import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { fixture, read } from './testing/importing.js';

const CLEAN = String(fixture('day-first')).replace('Ilsa', 'Ilsé');
const CELLS = Papa.parse(CLEAN.trim()).data;
const outcomes = ({ rows }) => rows.map(({ status, order }) => ({ status, order }));

/** Reads a file with one row for each of `rows`, which hold the columns beyond a name and an address. */
const readRows = (rows, options) =>
  read(Papa.unparse(rows.map((row) => ({ Name: 'Ada', Address: '1 Quay', ...row }))), options);
const rowOf = async (cells, options) => (await readRows([cells], options)).rows[0];

test.each([
  ['semicolons and decimal commas', Papa.unparse(CELLS, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2')],
  ['tabs in UTF-16', iconv.encode(Papa.unparse(CELLS, { delimiter: '\t' }), 'utf16')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['Windows-1252', iconv.encode(CLEAN, 'win1252')],
  ['old Mac line endings', CLEAN.replaceAll('\n', '\r')],
  ['a title, and a separator hint', `sep=;\nOrders, March\n\n${Papa.unparse(CELLS, { delimiter: ';' })}`],
  ['headers in capitals with underscores', CLEAN.replace(/^.*/, (line) => line.toUpperCase().replaceAll(' ', '_'))],
  ['blank rows, a repeated header and a total', `${CLEAN}\n,,,\n${CELLS[0]}\nTotal,,,,,,,,,,,10.5,,\n`],
  [
    'padded cells and trailing separators',
    Papa.unparse(CELLS.map((row) => [...row.map((cell) => `\u00A0${cell} `), '', ''])),
  ],
  ['month-first dates', CLEAN.replace(/(\d\d)\/(\d\d)\//g, '$2/$1/')],
  ['full-width digits', CLEAN.replace('08:00', '０８：００')],
])('a file with %s gives the same orders', async (_, file) => {
  expect(outcomes(await read(file))).toEqual(outcomes(await read(CLEAN)));
});

describe('dates and times', () => {
  const DATES = ['2027-03-18', '2027/3/18', '20270318', '18.03.27', '3/18/2027', '18 March 2027', '18-Mar-27', '46464'];
  test.each([...DATES, 'Thu, March 18th, 2027', 'jeudi 18 mars 2027', '18. März 2027', '2027-03-18 00:00:00'])(
    '%s is 18 March',
    async (date) => {
      const row = await rowOf({ Date: date }, { chosenDate: '2027-01-01' });
      expect(row).toMatchObject({ date: '2027-03-18', problems: [] });
    },
  );

  const TIMES = ['14:30', '14.30', '1430', '14h30', '14:30:00', '2:30 PM', '2.30p.m.', '0.604166667', '13:30Z'];
  test.each([...TIMES, '18/03/2027 14:30', '2027-03-18T08:30:00-05:00', '2027-03-18 13:30:00+00', '46464.60417'])(
    '%s is half past two',
    async (time) => expect((await rowOf({ From: time })).order.windowStart).toBe('2027-03-18T13:30:00.000Z'),
  );

  test.each([
    ['09:00-11:00', '08', '10'],
    ['9 am to noon', '08', '11'],
    ['2-4 pm', '13', '15'],
    ['9–1pm', '08', '12'],
    ['22:00 - 00:00', '21', '23'],
    ['11-1', '10', '12'],
    ['9am-5', '08', '16'],
    ['5-7', '16', '18'],
    ['7-9', '06', '08'],
    ['1-3 am', '00', '02'],
    ['02:00-04:00', '01', '03'],
  ])('the window %s is read from one column', async (text, from, to) => {
    const { order } = await rowOf({ 'Time window': text });
    expect([order.windowStart, order.windowEnd]).toEqual([from, to].map((hour) => `2027-03-18T${hour}:00:00.000Z`));
  });

  test('4:00 is at night, with a warning, in a file that shows a 24-hour clock', async () => {
    const { rows, assumptions } = await readRows([{ Slot: '4:00-6:00' }, { Slot: '14:00-16:00' }]);
    expect(rows[0]).toMatchObject({
      order: { windowStart: '2027-03-18T03:00:00.000Z' },
      problems: [{ level: 'warning' }],
    });
    expect(assumptions).toMatchObject([{ option: 'clock', value: '24' }]);
  });

  test('day or month first is asked only when it matters and nothing shows it', async () => {
    const asked = async (...dates) => (await readRows(dates.map((date) => ({ Date: date })))).questions[0];
    expect(await asked('05/05/2027')).toBeUndefined();
    expect(await asked('02/04/2027', '13/04/2027')).toBeUndefined();
    expect((await asked('02/04/2027')).choices.map(({ label }) => label)).toEqual([
      'Day first: 2 April 2027',
      'Month first: 4 February 2027',
    ]);
    expect((await asked('13/04/2027', '04/13/2027')).message).toMatch(/line 2 .* day first, but .* line 3/);
  });
});

describe('numbers', () => {
  test.each([
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['0,125', 0.125],
    ['1,234,567', 1234567],
    ['1.5E+02', 150],
    ['.5', 0.5],
  ])('%s is %d', async (text, load) => expect((await rowOf({ Load: text })).order.load).toBe(load));

  test('1,250 is settled by the rest of the file or by the planner, and never guessed', async () => {
    const firstLoad = async (rows, options) => (await readRows(rows, options)).rows[0].order.load;
    expect(await firstLoad([{ Load: '1,250' }, { Load: '2,5' }])).toBe(1.25);
    expect(await firstLoad([{ Load: '1,250' }, { Load: '2.5' }])).toBe(1250);
    expect(await firstLoad([{ Load: '1,250', lat: '43,7', lng: '7,4' }])).toBe(1.25);
    expect(await firstLoad([{ Load: '1,250' }], { decimalMark: 'point' })).toBe(1250);
    const { questions } = await readRows([{ Load: '1,250', lat: '43.7', lng: '7.4' }]);
    expect(questions[0].message).toContain('Load on line 2 is "1,250", which could be 1250 or 1.25');
  });
});

test.each([
  [{ Phone: '+1 718 555 0101' }, { customerPhone: '+1 718 555 0101' }],
  [{ Phone: 'ask at desk' }, { customerPhone: 'ask at desk' }],
  [
    { Name: '', Company: 'Acme' },
    { customerName: 'Acme', address: '1 Quay' },
  ],
  [{ 'Service time': '00:15' }, { serviceMin: 15 }],
  [{ 'Duration (min)': '15 min' }, { serviceMin: 15 }],
  [{ 'Duration (hours)': '2' }, { serviceMin: 5 }],
  [
    { Latitude: '33.9° S', Longitude: '−70,650' },
    { lat: -33.9, lng: -70.65 },
  ],
  [
    { 'Order ID': '="007"', Barcode: '4006381333931.0' },
    { reference: '007', barcodes: ['4006381333931'] },
  ],
  [
    { Surname: 'Byron', 'House number': '4', City: 'N/A' },
    { customerName: 'Ada Byron', address: '1 Quay 4' },
  ],
  [
    { Urgent: 'OUI', Email: 'n/a' },
    { urgent: true, customerEmail: null },
  ],
])('%j is read as %j', async (cells, order) => {
  expect(await rowOf(cells)).toMatchObject({ status: 'ready', order, problems: [] });
});

test.each([
  [{ Date: '31/02/2027' }, 'error', 'not a real date when read day first'],
  [{ Date: '27-03-18' }, 'error', 'Write the year in full'],
  [{ Date: '09:00' }, 'error', 'must look like 2027-03-18'],
  [{ From: '25:00' }, 'error', 'must look like 09:30'],
  [{ From: '0.25' }, 'error', 'must look like 09:30'],
  [{ 'Time window': 'morning' }, 'error', 'must look like 09:00-11:00'],
  [{ Load: '1,2,3' }, 'error', 'must be a number'],
  [{ Duration: '5:00' }, 'error', 'must be a number'],
  [{ Barcodes: 'A1;4,00638E+12' }, 'error', 'dropped digits'],
  [{ Latitude: '43.7', Longitude: '' }, 'error', 'given together'],
  [{ Name: '' }, 'error', 'is required'],
  [{ Phone: '1.71856E+10' }, 'warning', 'lost digits'],
  [{ Load: '#N/A' }, 'warning', 'so the default is used'],
  [{ Priority: 'soonish' }, 'warning', 'not urgent'],
])('%j gives one %s, at its column', async (cells, level, words) => {
  const [column] = Object.keys(cells);
  expect((await rowOf(cells)).problems).toMatchObject([{ level, column, message: expect.stringContaining(words) }]);
});

test('a file whose every row is swapped is held when the depot shows it, and a far depot alone holds nothing', async () => {
  const rows = [1, 2, 3].map((Ref) => ({ Ref, lat: 7.42, lng: 43.74 }));
  const doubts = async (depot) => (await readRows(rows, { depot })).rows.map((row) => row.doubt);
  expect(await doubts({ lat: 43.7, lng: 7.4 })).toEqual(
    Array(3).fill(expect.stringContaining('from the depot, and look swapped')),
  );
  expect(await doubts({ lat: 51, lng: 0 })).toEqual(Array(3).fill(undefined));
});

test('a row with two bad coordinates names both and keeps neither', async () => {
  const { order, problems } = await rowOf({ lat: '1e999', lng: 'x' });
  expect(problems.map(({ column }) => column).sort()).toEqual(['lat', 'lng']);
  expect(order).not.toHaveProperty('lat');
});

test('a row whose cells may have slipped is refused, and says which lines it took with it', async () => {
  const { rows } = await read(
    'Title\r\nName,Address\r\nAda,1 Quay, Monaco\r\n\r\nBo,2 Quay\r\nCy,"3 Quay\r\nDi,4 Quay\r\n',
  );
  expect(rows).toMatchObject([
    { line: 3, status: 'refused', problems: [{ message: expect.stringContaining('3 values under 2 column names') }] },
    { line: 5, status: 'ready' },
    { line: 6, status: 'refused', problems: [{ message: expect.stringContaining('lines 6 to 7') }] },
  ]);
});
