import Database from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeMailer } from '../testing/fake-mailer.js';
import { startSampleCalls, statusOf } from '../testing/sample-calls.js';

// These grow with each day. Reading one whole, or all of one org's part, would slow down as history builds up.
const GROWING =
  'orders|plans|routes|stops|stopDrivers|stopCopies|stopEvents|routeEvents|proofs|locationPoints|tracks|trackingTokens|notifications';
const READS_ALL = new RegExp(`^SCAN (${GROWING})\\b|^SEARCH (${GROWING}) .*(\\(orgId=\\?\\)$|AUTOMATIC)`);
// It holds only the few stops that wait for a planner to see them.
const PARTIAL_INDEX = 'stops_afterDay';

test("no call or timed job reads other days' or other orgs' rows", async () => {
  const prepare = vi.spyOn(Database.prototype, 'prepare');
  onTestFinished(() => prepare.mockRestore());
  // Migrations do read whole tables, and are over by the time that routes are added.
  const plugins = [async () => prepare.mockClear()];
  const options = { env: { DATABASE_URL: '' }, mailer: createFakeMailer(), plugins };
  const { t, admin, driver, drive, stops, calls } = await startSampleCalls(options);
  await drive.deliver(stops[1]);
  for (const call of calls.filter(({ name }) => !name.includes('logout')))
    await statusOf(call.access === 'driver' ? driver : admin, call);
  await admin.get('/orders?needsNewDate=true');
  for (const name of t.services.jobs.names()) await t.services.jobs.run(name);

  const [database] = prepare.mock.contexts;
  const queries = new Set(
    prepare.mock.calls.map(([text]) => text).filter((text) => /^(select|update|delete) | select |\(select /.test(text)),
  );
  expect(queries.size).toBeGreaterThan(80);
  for (const query of queries) {
    const steps = database.prepare(`explain query plan ${query}`).all(Array(query.split('?').length - 1).fill(null));
    expect
      .soft(
        steps.map((step) => step.detail).filter((step) => READS_ALL.test(step) && !step.includes(PARTIAL_INDEX)),
        query,
      )
      .toEqual([]);
  }
});
