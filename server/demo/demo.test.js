import fs from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@route-manager/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient, signIn } from '../testing/client.js';
import { startCommand } from '../testing/command.js';
import { makeTempFolder, removeFolder } from '../testing/launch.js';
import { PEOPLE } from './day.js';
import { startDemo } from './start.js';

async function tempFolder() {
  const folder = await makeTempFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

test('a demo begun seconds before midnight drives on into the next day and shows a promise, a break and flats', async () => {
  let time = Date.parse('2027-03-18T23:59:50+01:00');
  const demo = await startDemo({ dataDir: await tempFolder(), port: 0, timezone: 'Europe/Paris', now: () => time });
  onTestFinished(demo.close);
  const guest = httpClient(demo.url);
  const look = () => guest.get(new URL(demo.trackingUrl).pathname.replace('/t/', '/track/'));

  const views = [await look()];
  while (views.at(-1).state !== 'delivered' && views.length < 100) {
    time += 20 * SECOND;
    await demo.van.tick();
    views.push(await look());
  }
  expect([...new Set(views.map(({ state }) => state))]).toEqual(['on_the_way', 'next', 'arrived', 'delivered']);
  expect(views.filter(({ late, stale }) => late || stale)).toEqual([]);
  expect(views.findLast(({ driverPos }) => driverPos).driverPos.lat).toBeCloseTo(views[0].destination.lat, 2);

  const { promise, window } = views[0];
  expect(Date.parse(promise.end) - Date.parse(promise.start)).toBeLessThan(
    Date.parse(window.end) - Date.parse(window.start),
  );

  const planner = await signIn(demo.url, PEOPLE.planner.email, PEOPLE.planner.password);
  const phases = [];
  while (phases.length < 3 && time < Date.parse('2027-03-19T01:00+01:00')) {
    time += 40 * SECOND;
    await demo.van.tick();
    const { phase } = (await planner.get('/live?date=2027-03-18')).routes.find((route) => route.startedAt);
    if (phase !== phases.at(-1)) phases.push(phase);
  }
  expect(phases).toEqual(['under_way', 'on_break', 'under_way']);

  const driver = await signIn(demo.url, PEOPLE.driver.email, PEOPLE.driver.password);
  const [{ stops }] = (await driver.get('/routes')).routes;
  expect(new Set(stops.map(({ status }) => status))).toEqual(new Set(['Pending']));
  expect(stops.filter(({ order }) => order.address.startsWith('Flat '))).toHaveLength(4);
  const barcodes = String(await guest.get('/demo/barcodes'));
  for (const code of stops.flatMap(({ order }) => order.barcodes)) expect(barcodes).toContain(code);
  expect(String(await guest.get('/demo/mail'))).toContain('To maya.okafor@example.com');
  expect(String(await guest.get('/demo/mail/0'))).toContain(`${demo.url}/t/`);
  expect((await guest.send('GET', '/demo/mail/999')).status).toBe(404);
});

test("the command prints a working link, ignores the real server's settings, and leaves nothing behind", async () => {
  const folder = await tempFolder();
  const run = startCommand(['demo'], {
    PORT: '0',
    TMPDIR: folder,
    DATA_DIR: path.join(folder, 'real'),
    DATABASE_URL: 'not a database',
    SMTP_URL: 'not a mail server',
    PUBLIC_URL: 'not an address',
  });
  onTestFinished(() => run.child.kill());
  await expect.poll(() => run.output, { timeout: 50_000 }).toContain('Ctrl+C');

  const [, url, token] = run.output.match(/(http:\S+)\/t\/(\w{32})/);
  expect(await httpClient(url).get(`/track/${token}`)).toMatchObject({ state: 'on_the_way', stopsAway: 1 });
  run.child.kill('SIGINT');
  expect(await run.ended).toBe(0);
  expect(await fs.readdir(folder)).toEqual([]);
});
