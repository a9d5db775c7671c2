import { once } from 'node:events';
import http from 'node:http';
import { DAY, MINUTE } from '@route-manager/core/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sampleOrder } from '../testing/day.js';
import { startDay, startServer } from '../testing/server.js';
import { along, trackedDay } from '../tracking/testing/day.js';
import { limitAttempts } from './attempts.js';

const PUBLIC = { config: { access: 'public' } };

test('a full database answers 503 with the cause, and takes the same call once there is room', async () => {
  const { t, admin } = await startDay({ stops: 1 }, { env: { DATABASE_URL: '', LOG_LEVEL: 'silent' } });
  const limitPages = (pages) => sql`pragma max_page_count = ${sql.raw(pages)}`.execute(t.services.db);
  const order = sampleOrder(t.clock.now(), 2, { notes: 'n'.repeat(500) });
  await limitPages('1');
  let reply;
  for (let n = 0; n < 200 && !(reply?.status >= 300); n++) reply = await admin.send('POST', '/orders', order);
  expect(reply).toMatchObject({ status: 503, body: { error: { message: expect.stringContaining('disk is full') } } });
  await limitPages('1000000');
  expect((await admin.send('POST', '/orders', order)).status).toBeLessThan(300);
});

test('while nothing can be saved, /health fails with the cause, and customers and planners can still read', async () => {
  const server = await startServer({ env: { DATABASE_URL: '', LOG_LEVEL: 'silent' } });
  const { admin, stops, van, view } = await trackedDay({ server }, 2);
  await van.moveTo(along(0));
  await sql`pragma query_only = on`.execute(server.services.db);
  expect((await view(stops[1])).etaAt).toEqual(expect.any(String));
  expect((await server.guest.send('GET', '/health')).body.error.message).toMatch('read-only');
  server.clock.advance(2 * DAY);
  expect((await admin.send('GET', '/org')).status).toBe(200);
});

test("after the clock has been a day ahead, a customer's page follows the clock and the van again", async () => {
  const server = await startServer();
  const { stops, van, view } = await trackedDay({ server }, 2);
  await van.moveTo(along(0));
  const { etaAt } = await view(stops[0]);
  server.clock.advance(DAY);
  await view(stops[0]);
  server.clock.advance(-DAY);
  expect((await view(stops[0])).etaAt).toBe(etaAt);

  server.clock.advance(DAY);
  await van.moveTo(along(0.1));
  await van.pause();
  server.clock.advance(MINUTE - DAY);
  await van.pause(false);
  for (const share of [0.2, 0.8]) {
    server.clock.advance(MINUTE);
    await van.moveTo(along(share));
  }
  expect((await view(stops[0])).driverPos).toMatchObject(along(0.8));
});

test('attempts that were counted while the clock was a day ahead lock nobody out once it is back', async () => {
  async function limited(app) {
    const tries = limitAttempts(app, { what: 'tries', max: 1, windowMs: 60_000 });
    app.get('/limited', PUBLIC, (request) => tries.count(request).then(() => 'ok'));
  }
  const { guest } = await startServer({ plugins: [limited] });
  const status = async () => (await guest.send('GET', '/limited')).status;
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY);
  onTestFinished(() => clock.mockRestore());
  expect([await status(), await status()]).toEqual([200, 429]);
  clock.mockRestore();
  expect([await status(), await status(), await status()]).toEqual([200, 200, 429]);
});

test('a request whose caller has gone logs no error when a shutdown closes the database under it', async () => {
  const log = [];
  let carryOn;
  let read;
  async function slow(app, { db }) {
    app.get('/slow', PUBLIC, () => {
      read = new Promise((resolve) => (carryOn = resolve)).then(() => sql`select 1`.execute(db));
      return read;
    });
  }
  const server = await startServer({ plugins: [slow], logStream: { write: (line) => log.push(line) } });
  const request = http.get(`${server.url}/slow`);
  await vi.waitUntil(() => carryOn, { timeout: 20_000 });
  await once(request.destroy(), 'error');
  await server.restart();
  carryOn();
  await expect(read).rejects.toThrow('destroyed');
  await server.guest.get('/health');
  expect(log).toEqual([]);
});

test('an attempt whose caller has gone is dropped with no error', async () => {
  const log = [];
  let counted;
  async function limited(app) {
    const tries = limitAttempts(app, { what: 'tries', max: 1, windowMs: 60_000 });
    app.get(
      '/limited',
      PUBLIC,
      (request) => (counted = once(request.socket.destroy(), 'close').then(() => tries.count(request))),
    );
  }
  const { url, guest } = await startServer({ plugins: [limited], logStream: { write: (line) => log.push(line) } });
  await once(http.get(`${url}/limited`), 'error');
  await expect(counted).rejects.toThrow('connection has closed');
  await guest.get('/health');
  expect(log).toEqual([]);
});
