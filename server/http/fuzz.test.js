import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startSampleCalls, statusOf } from '../testing/sample-calls.js';

const TRIES_PER_ROUTE = Number(process.env.FUZZ_TRIES ?? 20);

const awkward = fc.oneof(
  fc.constantFrom(
    ...[
      undefined,
      null,
      '',
      ' ',
      '\0',
      '\ud800',
      '%',
      '..',
      '../../package.json',
      '__proto__',
      "'; --",
      'x'.repeat(3000),
    ],
    ...[0, -1, 0.5, 90, 1440, 1e9, 2 ** 31, 2 ** 53, 1e308, -1e308, true, [], {}, [null], [[]]],
    ...[
      '2027-02-30',
      '0000-01-01',
      '2199-12-31',
      '0000-01-01T00:00:00+14:00',
      '9999-12-31T23:59:59-12:00',
      '2199-12-31T23:59:59Z',
    ],
    ...['1970-01-01T00:00:00Z', '24:00', '00:00', '00000000-0000-4000-8000-000000000000'],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path of every value inside `value`, its own included. */
const pathsIn = (value, path) =>
  value?.constructor === Object || Array.isArray(value)
    ? [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))]
    : [path];

const replaced = (value, [key, ...rest], next) =>
  key === undefined
    ? next
    : Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replaced(value[key], rest, next) });

test('no input to any route makes the server fail or hang', { timeout: 600_000 }, async () => {
  const { t, admin, driver, calls } = await startSampleCalls({ inMemory: true });
  const deletesLast = calls.toSorted((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));

  for (const [seed, call] of deletesLast.entries()) {
    const paths = [
      ...['params', 'query'].flatMap((part) => pathsIn(call[part], [part]).slice(1)),
      ...(call.body ? pathsIn(call.body, ['body']).slice(call.form ? 1 : 0) : []),
    ];
    if (paths.length === 0) continue;
    const client = { public: t.guest, driver }[call.access] ?? admin;
    for (const [path, value] of fc.sample(fc.tuple(fc.constantFrom(...paths), awkward), {
      seed,
      numRuns: TRIES_PER_ROUTE,
    })) {
      const status = await statusOf(client, replaced(call, path, value));
      expect
        .soft(status, `${call.name} with ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`)
        .toBeLessThan(500);
    }
  }

  // Whatever was accepted along the way can still be read.
  for (const call of calls.filter(({ method }) => method === 'GET')) {
    expect.soft(await statusOf(call.access === 'driver' ? driver : admin, call), call.name).toBeLessThan(500);
  }
});
