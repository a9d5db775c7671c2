import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useImportServer } from './testing/importing.js';

const newOrg = useImportServer();

// Each order carries its number in its notes, which nothing matches rows by.
const firstRow = (n, hasReference, isPlaced) => ({
  reference: hasReference ? `R${n}` : '',
  name: `Customer ${n}`,
  address: `Blue door ${n}`,
  coordinates: isPlaced ? '43.7,7.4' : ',',
  window: '09:00-11:00',
  notes: n,
});
const fileOf = (rows) =>
  ['Reference,Name,Address,lat,lng,Window,Notes', ...rows.map((row) => Object.values(row).join())].join('\n');

const CORRECTIONS = {
  address: (row) => ({ address: `${row.address}a` }),
  coordinates: () => ({ coordinates: '43.71,7.41' }),
  window: () => ({ window: '14:00-16:00' }),
  name: (row) => ({ name: `${row.name}b` }),
  reference: (row) => ({ reference: `R${row.notes}` }),
};
const EDITS = {
  name: { customerName: 'Renamed' },
  address: { address: 'Green door', lat: 43.72, lng: 7.42, pinned: false },
  date: { windowStart: '2027-04-20T08:00:00Z', windowEnd: '2027-04-20T09:00:00Z' },
};

/** A planner with one file, who may pin a row long after the import that held it. */
async function startPlanner(rows) {
  const { admin, upload } = await newOrg();
  const stored = async (n) => (await admin.get('/orders')).orders.filter((order) => order.notes === String(n));
  const [held, warned] = [new Map(), new Set()];
  const steps = {
    async import() {
      held.clear();
      for (const [n, { status, order, problems }] of (await upload(fileOf(rows))).rows.entries()) {
        if (status === 'needs_pin') held.set(n, order);
        if (status !== 'duplicate' && problems.some(({ message }) => /already here|another order/.test(message)))
          warned.add(n);
      }
    },
    pin: (n, fields) => held.has(n) && admin.post('/orders', { ...held.get(n), lat: 43.7, lng: 7.4, ...fields }),
    correct: (n, field) => Object.assign(rows[n], CORRECTIONS[field](rows[n])),
    async edit(n, field) {
      for (const { id } of await stored(n)) await admin.patch(`/orders/${id}`, EDITS[field]);
    },
  };
  return { ...steps, stored, warned };
}

test.each(['address', 'coordinates', 'window'])(
  'a pinned row is not imported again with its %s corrected',
  async (field) => {
    const planner = await startPlanner([firstRow(0, false, false), firstRow(1, true, false), firstRow(2, true, false)]);
    await planner.import();
    await planner.pin(0, { address: 'The blue door, as the map spells it' });
    await planner.pin(1);
    await planner.pin(2, { id: undefined, windowStart: '2027-03-20T08:00:00Z', windowEnd: '2027-03-20T09:00:00Z' });
    for (const n of [0, 1]) await planner.edit(n, 'date');
    for (const n of [0, 1, 2]) [field, 'coordinates'].forEach((each) => planner.correct(n, each));
    await planner.import();
    for (const n of [0, 1, 2]) expect(await planner.stored(n)).toHaveLength(1);
  },
);

test('any mix of importing, pinning, correcting and editing leaves each order exactly once, or warns', async () => {
  const row = fc.nat(2);
  const step = fc.oneof(
    fc.constant(['import']),
    fc.tuple(fc.constant('pin'), row, fc.constantFrom({}, { address: 'Retyped' }, EDITS.date)),
    fc.tuple(fc.constant('correct'), row, fc.constantFrom(...Object.keys(CORRECTIONS))),
    fc.tuple(fc.constant('edit'), row, fc.constantFrom(...Object.keys(EDITS))),
  );
  const kinds = fc.array(fc.tuple(fc.boolean(), fc.boolean()), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(kinds, fc.array(step, { maxLength: 12, size: 'max' }), async (kind, steps) => {
      const rows = kind.map((flags, n) => firstRow(n, ...flags));
      const planner = await startPlanner(rows);
      for (const [name, ...args] of [['import'], ...steps, ['import']]) await planner[name](...args);
      for (const n of rows.keys()) {
        await planner.pin(n);
        const { length } = await planner.stored(n);
        // With no reference, another name and another address, nothing is left to know a row by.
        const isAnother = !kind[n][0] && rows[n].name.endsWith('b') && rows[n].address.endsWith('a');
        expect(length === 1 || (length > 1 && (planner.warned.has(n) || isAnother))).toBe(true);
      }
    }),
    { seed: 11, numRuns: 25 },
  );
});
