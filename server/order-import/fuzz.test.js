import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importShape } from './shapes.js';
import { fixture, useImportServer } from './testing/importing.js';

const newOrg = useImportServer();

const FILES = [
  'day-first',
  'split-address',
  'french-excel',
  'excel-barcodes',
  'bad-rows',
  'clock-changes',
  'shop-items',
  'looks-right',
];
const SCRAPS = [...'",;\t\r\n\0-/.:', '""', '9999', '0000', '24:00', '1e999', '+99:99', '__proto__', 'constructor'];

const scrap = fc.oneof(fc.constantFrom(...SCRAPS.map((text) => Buffer.from(text))), fc.uint8Array({ maxLength: 3 }));
const edits = fc.array(fc.tuple(fc.nat(700), fc.nat(5), scrap), { minLength: 1, maxLength: 8 });
const edit = (bytes, [at, cut, put]) => Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]);

test('a damaged file is refused with a cause or imported once, and never fails the server', async () => {
  const { send } = await newOrg();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...FILES), edits, async (name, changes) => {
      const file = changes.reduce(edit, fixture(name));
      const { status, body } = await send(file);
      expect(status).toBeOneOf([200, 422]);
      if (status === 422) return;
      for (const row of importShape.parse(body).rows) {
        expect(row.status === 'refused').toBe(row.problems.some(({ level }) => level === 'error'));
      }
      expect((await send(file)).body.imported).toBe(0);
    }),
    { seed: 7, numRuns: 80 },
  );
});
