import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../server/testing/client.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { emptyInstallation, operatedDay, serve } from '../../server/testing/operator.js';
import { startSmtp } from '../../server/testing/smtp.js';
import { openStream } from '../../server/tracking/testing/stream.js';
import { tokenOf } from './support.js';

const { TEST_DATABASE_URL, TEST_DATABASE_RESTART, TEST_S3_URL } = process.env;
if (!TEST_DATABASE_URL || !TEST_DATABASE_RESTART || !TEST_S3_URL) throw new Error('Run these checks through .ci/run.');

async function newBucket() {
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(TEST_S3_URL);
  const S3_URL = `${origin}/proofs-${randomUUID()}`;
  const s3 = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', region: 'us-east-1', retries: 0 });
  await expect.poll(async () => (await s3.fetch(S3_URL, { method: 'PUT' })).status).toBe(200);
  return { S3_URL, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey };
}

async function connect({ DATABASE_URL }) {
  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  onTestFinished(() => database.end());
  return database;
}

/** Two servers with folders of their own, sharing one database, bucket and mail server. */
async function twoMachines(stops) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = { ...(await emptyInstallation()), ...(await newBucket()), SMTP_URL: smtp.url };
  const elsewhere = (more) => serve({ ...env, DATA_DIR: `${env.DATA_DIR}/other`, ...more });
  const [day, second] = await Promise.all([operatedDay(env, { stops }), elsewhere()]);
  const on = (server) => ({
    server,
    admin: httpClient(server.url, day.admin.token),
    drive: driving(httpClient(server.url, day.driver.token), day.clock),
    async watch(stop) {
      const token = await tokenOf(this.admin, stop);
      const page = await openStream(`${server.url}/track/${token}/stream`);
      onTestFinished(page.close);
      await page.until();
      return () => page.events.at(-1).state;
    },
  });
  return { ...day, env, smtp, on, elsewhere, one: on(day.server), two: on(second) };
}

test('an event sent to one process reaches a page open on the other, and each email goes once', async () => {
  const { one, two, stops, smtp } = await twoMachines(6);
  const state = await two.watch(stops[0]);
  await expect.poll(() => smtp.messages.length).toBe(6);
  await one.drive.checkIn(stops[0]);
  await expect.poll(state, { timeout: 10_000 }).toBe('arrived');
  await one.drive.complete(stops[0]);
  await expect.poll(state, { timeout: 10_000 }).toBe('delivered');

  const notifications = async () =>
    (await Promise.all(stops.map((stop) => two.admin.get(`/stops/${stop.id}`)))).flatMap((stop) => stop.notifications);
  await expect.poll(async () => (await notifications()).every(({ status }) => status === 'sent')).toBe(true);
  expect(smtp.messages).toHaveLength((await notifications()).length);
});

test('proof sent to one process is served by the other, and is told to retry while the bucket refuses it', async () => {
  const { one, two, on, elsewhere, stops } = await twoMachines(1);
  const photo = { id: randomUUID(), kind: 'photo', file: PNG };
  const cutOff = on(await elsewhere({ S3_SECRET_ACCESS_KEY: 'wrong' }));
  expect((await cutOff.drive.prove(stops[0], photo)).status).toBe(503);
  expect((await one.drive.prove(stops[0], photo)).status).toBe(200);
  expect(await two.admin.get(`/proofs/${photo.id}/file`)).toEqual(PNG);
});

test('when one process is killed mid-day, nothing that it acknowledged is lost or doubled', async () => {
  const { one, two, stops, clock } = await twoMachines(6);
  const kinds = [{ type: 'checkin' }, { type: 'outcome', status: 'Completed' }, { type: 'checkout' }];
  const outbox = stops.flatMap((stop) => kinds.map((kind) => [stop, { ...kind, id: randomUUID(), at: clock.iso() }]));
  for (const [n, [stop, event]] of outbox.entries()) {
    const sending = one.drive.report(stop, event);
    if (n === 7) setTimeout(() => one.server.stop('SIGKILL'), 5);
    expect((await sending.catch(() => two.drive.report(stop, event))).status).toBe(200);
  }
  const details = await Promise.all(stops.map((stop) => two.admin.get(`/stops/${stop.id}`)));
  expect(details.flatMap(({ events }) => events.map(({ id }) => id)).sort()).toEqual(
    outbox.map(([, { id }]) => id).sort(),
  );
  expect(details.every(({ status, checkOutAt }) => status === 'Completed' && checkOutAt)).toBe(true);
});

test("when one process is paused in the middle of an event, the other goes on with that org's work", async () => {
  const { one, two, env, stops } = await twoMachines(2);
  const database = await connect(env);
  // The event waits for the test's lock on the org, and is given it only once its process has been paused.
  await database.query('begin; select from orgs for no key update');
  const scan = { id: randomUUID() };
  const interrupted = one.drive.scan(stops[0], 'X', scan);
  const waiting = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await expect.poll(async () => (await database.query(waiting)).rowCount).toBeGreaterThan(0);
  process.kill(one.server.pid, 'SIGSTOP');
  await database.query('commit');

  expect((await two.drive.checkIn(stops[1])).status).toBe(200);
  process.kill(one.server.pid, 'SIGCONT');
  expect((await interrupted).status).toBe(503);
  expect((await one.drive.scan(stops[0], 'X', scan)).status).toBe(200);
  expect((await two.admin.get(`/stops/${stops[0].id}`)).scans).toHaveLength(1);
});

test('two processes store the same forecasts at once, each in its own order', async () => {
  const env = await emptyInstallation();
  const { server, drivers, date } = await operatedDay(env, { vans: 2, stops: 4 });
  await server.stop();
  const database = await connect(env);
  // Slow inserts make the two processes overlap.
  await database.query(`delete from forecasts;
    create function slowly() returns trigger language plpgsql as 'begin perform pg_sleep(1); return new; end';
    create trigger slowly before insert on forecasts for each row execute function slowly()`);

  const servers = await Promise.all([serve(env), serve(env)]);
  const sequences = [drivers, drivers.toReversed()];
  await Promise.all(
    servers.map(async ({ url }, n) => {
      for (const { token } of sequences[n]) await httpClient(url, token).get(`/routes?date=${date}`);
    }),
  );
  const stored = async () => (await database.query('select from forecasts')).rowCount;
  await expect.poll(stored).toBe(2);
  await Promise.all(servers.map(({ stop }) => stop()));
  expect(servers.map(({ output }) => output).join()).not.toMatch('deadlock');
});

test('after the database restarts, both processes recover by themselves', async () => {
  const { one, two, stops } = await twoMachines(2);
  const states = [await two.watch(stops[0]), await one.watch(stops[1])];
  const restart = promisify(exec)(TEST_DATABASE_RESTART);
  const meanwhile = new Set();
  for (let n = 0; n < 100; n++) meanwhile.add((await one.drive.scan(stops[0], 'X')).status);
  await restart;
  expect([...meanwhile].filter((status) => status !== 200 && status !== 503)).toEqual([]);

  for (const [n, machine] of [one, two].entries()) {
    const id = randomUUID();
    await expect.poll(async () => (await machine.drive.complete(stops[n], { id })).status).toBe(200);
    await expect.poll(states[n], { timeout: 15_000 }).toBe('delivered');
  }
});
