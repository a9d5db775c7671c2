// The browser build as a driver's only app: how it gets onto a phone, is updated, and outlives a trip to the map app.
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { chromium, devices } from '@playwright/test';
import { colors } from '@route-manager/core/tokens';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { launchOptions } from '../../scripts/chromium.js';
import { dispatchedDay } from '../../server/testing/day.js';
import { DESK, openScreen, press, signInToConsole } from '../support/console.js';
import { driverApp, PHONE } from '../support/driver.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { importTown } from '../support/town.js';

const SMALL_PHONE = { ...PHONE, viewport: { width: 360, height: 560 }, permissions: ['geolocation', 'camera'] };
test.use({ ...SMALL_PHONE, launchOptions: launchOptions('--use-fake-device-for-media-stream') });

async function signedIn(page, server, options) {
  const day = await dispatchedDay(server, { stops: 2, ...options });
  const app = driverApp(page);
  await app.signIn(server.url, day.driver);
  return { ...day, app, first: () => day.admin.get(`/stops/${day.stops[0].id}`) };
}

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    Object.defineProperty(document, 'visibilityState', { value: value ? 'hidden' : 'visible', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** Keeps what each call of a browser method gives, in `window[list]`. */
const watchResults = (page, className, method, list) =>
  page.addInitScript(
    ([className, method, list]) => {
      const original = window[className].prototype[method];
      window[list] = [];
      window[className].prototype[method] = function (...input) {
        window[list].push(original.apply(this, input));
        return window[list].at(-1);
      };
    },
    [className, method, list],
  );

async function readQrCode(picture) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await fs.readFile(wasm) } });
  return (await readBarcodes(picture))[0].text;
}

test("@long from Fleet's QR code, a new phone can install the app and deliver with no signal", async ({
  browser,
  server,
}) => {
  const { admin, driver, stops } = await dispatchedDay(server, { stops: 2 });
  const desk = await (await browser.newContext(DESK)).newPage();
  await signInToConsole(desk, admin);
  await openScreen(desk, 'Fleet');
  await press(desk, 'Driver app');
  const link = await readQrCode(await desk.getByRole('img', { name: /^QR code/ }).screenshot());
  await expect(desk.getByRole('link', { name: link })).toBeVisible();
  await expectAccessible(desk);
  await desk.close();

  // Chromium installs nothing from a private window, which is what a test's usual context is.
  const profile = path.join(server.dataDir, 'profile');
  const phone = await chromium.launchPersistentContext(profile, { ...launchOptions(), ...SMALL_PHONE });
  const app = driverApp(await phone.newPage());
  await app.page.goto(link);
  await app.keptForOffline();
  const devTools = await phone.newCDPSession(app.page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const manifest = await devTools.send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({ theme_color: colors.brand, background_color: colors.brand });
  await app.submitSignIn(driver);
  await app.tap('Continue');
  await app.tab('Stops').click();
  await expect(app.rows()).toHaveCount(2);

  await server.restart(async () => {
    await app.page.reload();
    await app.openStop('Customer 1');
    await app.deliver();
  });
  await expect.poll(async () => (await admin.get(`/stops/${stops[0].id}`)).status).toBe('Completed');
  await app.page.goto(`${server.url}/privacy`);
  await expect(app.heading(/^Privacy/)).toBeVisible();
  await expectAccessible(app.page);
  await phone.close();
});

test.describe('with a server that can be given a newer build', () => {
  const build = { suffix: '', extraFile: '' };
  const worker = new URL('../../dist/driver/service-worker.js', import.meta.url);
  async function serveWorker(app) {
    app.get('/driver/service-worker.js', { config: { access: 'public' }, schema: { hide: true } }, async (_, reply) => {
      const script = await fs.readFile(worker, 'utf8');
      return reply
        .type('text/javascript')
        .send(script.replace('"id":"', `$&${build.suffix}`).replace('"files":[', `$&${build.extraFile}`));
    });
  }
  test.use({ serverOptions: { plugins: [serveWorker] } });

  test('@long a first download that is cut short is made again, so the app opens with no signal', async ({
    page,
    server,
  }) => {
    build.extraFile = '"/driver/missing.js",';
    const cutShort = new Promise((done) => server.app.server.on('request', ({ url }) => /missing/.test(url) && done()));
    await page.goto(`${server.url}/driver/`);
    await cutShort;
    await expect.poll(() => page.evaluate(async () => !(await navigator.serviceWorker.getRegistration()))).toBe(true);
    build.extraFile = '';
    await setHidden(page, false);
    await driverApp(page).keptForOffline();
  });

  test('@long a new version is offered once the stop is over, with another tab open', async ({
    page,
    context,
    server,
  }) => {
    const { app } = await signedIn(page, server);
    await app.keptForOffline();
    await (await context.newPage()).goto(`${server.url}/driver/`);
    await page.bringToFront();
    await app.openStop('Customer 1');
    await app.checkIn();

    build.suffix = 'newer';
    const replaced = page.evaluate(
      () => new Promise((done) => (navigator.serviceWorker.oncontrollerchange = () => done())),
    );
    await setHidden(page, false);
    await replaced;
    await expect(app.button('Update')).toBeHidden();
    await app.tap('Complete');
    await app.tap('Check out');
    await app.tap('Back');
    await Promise.all([page.waitForEvent('load'), app.tap('Update')]);
    await app.tab('Stops').click();
    await expect(app.row('Customer 1')).toContainText('Completed');
    await expect(app.button('Update')).toBeHidden();
  });
});

test('a lost database connection is opened again, or else the app reloads to the same stop', async ({
  page,
  server,
}) => {
  await watchResults(page, 'IDBFactory', 'open', 'opened');
  const dropConnections = () => page.evaluate(() => window.opened.forEach(({ result }) => result.close()));
  const { app, first } = await signedIn(page, server);
  await app.openStop('Customer 1');
  await dropConnections();
  await app.checkIn();

  await dropConnections();
  await page.evaluate(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('Connection to Indexed Database server lost', 'UnknownError');
    };
  });
  await app.tap('Complete');
  await Promise.all([page.waitForEvent('load'), app.button('Reload').first().click()]);
  await app.tap('Complete');
  await expect.poll(async () => (await first()).status).toBe('Completed');
});

test('@long the camera is sharp, and runs again after a trip to another app', async ({ page, server }) => {
  await watchResults(page, 'MediaDevices', 'getUserMedia', 'streams');
  const liveTracks = () =>
    page.evaluate(async () => {
      const tracks = (await Promise.all(window.streams)).flatMap((stream) => stream.getTracks());
      return tracks.filter(({ readyState }) => readyState === 'live').length;
    });
  const playing = () =>
    page.waitForFunction(() => {
      const video = document.querySelector('video');
      return video?.srcObject?.active && video.currentTime > 0 && video.videoWidth >= 1280;
    });
  const { app, first, admin } = await signedIn(page, server, {
    settings: { proofPolicy: { signature: false, photo: true } },
  });
  await app.openStop('Customer 1');
  await app.checkIn();
  await app.tap(/^Scan/);
  await playing();

  await setHidden(page, true);
  await expect.poll(liveTracks).toBe(0);
  await setHidden(page, false);
  await playing();
  await page.locator('video').evaluate(({ srcObject }) => {
    const [track] = srcObject.getTracks();
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
  await playing();
  expect(await liveTracks()).toBe(1);
  await app.tap('Done');
  await expect.poll(liveTracks).toBe(0);

  for (const name of [/^Photo/, 'Take photo', 'Use photo', 'Complete']) await app.tap(name);
  await expect.poll(async () => (await first()).proofs).toHaveLength(1);
  const longEdge = await page.evaluate(
    async ([url, token]) => {
      const reply = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
      const { width, height } = await createImageBitmap(await reply.blob());
      return Math.max(width, height);
    },
    [`/proofs/${(await first()).proofs[0].id}/file`, admin.token],
  );
  expect(longEdge).toBe(1600);
});

test('@long the screen is kept on while tracking, also after a return, and not after the route', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    window.locks = new Set();
    document.addEventListener('visibilitychange', () => document.hidden && window.locks.clear());
    navigator.wakeLock.request = async () => {
      const lock = { release: async () => window.locks.delete(lock) };
      window.locks.add(lock);
      return lock;
    };
  });
  const held = () => page.evaluate(() => window.locks.size);
  const { app } = await signedIn(page, server, { stops: 1 });
  await app.openStop('Customer 1');
  expect(await held()).toBe(0);
  await app.checkIn();
  await expect.poll(held).toBe(1);
  await setHidden(page, true);
  await setHidden(page, false);
  await expect.poll(held).toBe(1);
  await app.tap('Complete');
  await app.tap('Check out');
  await expect.poll(held).toBe(0);
});

test.describe("in an iPhone's browser", () => {
  test.use({ userAgent: devices['iPhone 13'].userAgent });

  test('@long Navigate starts directions in the chosen app, which is remembered', async ({ page, server }) => {
    await page.addInitScript(() => (window.open = (url) => void (window.link = url)));
    const { app } = await signedIn(page, server, { stops: [{ lat: 43.74, lng: 7.42, address: '1 Quay & Co' }] });
    for (const [choice, link] of [
      ['Waze', 'https://waze.com/ul?ll=43.74%2C7.42&navigate=yes'],
      [
        'Google Maps',
        'https://www.google.com/maps/dir/?api=1&destination=43.74%2C7.42&travelmode=driving&dir_action=navigate',
      ],
      [/phone/, 'https://maps.apple.com/?daddr=43.74,7.42&dirflg=d&q=1%20Quay%20%26%20Co'],
    ]) {
      await app.tab('Settings').click();
      await app.tap(/^Directions/);
      await page.getByRole('radio', { name: choice }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await page.reload();
      await app.tap('Navigate');
      expect(await page.evaluate(() => window.link)).toBe(link);
      await page.reload();
    }
  });
});

test('@long streets load only with the route map, and with no signal its drawing follows the order of driving', async ({
  page,
  context,
  server,
}) => {
  const { depot, addresses } = await importTown(server);
  const asked = [];
  server.app.server.on('request', ({ url }) => /^\/(route-map|map)\b/.test(url) && asked.push(url));
  const stops = [40, 200, 400].map((index) => ({ lat: addresses[index].lat, lng: addresses[index].lng }));
  const { app } = await signedIn(page, server, { stops, vehicle: { depotLat: depot.lat, depotLng: depot.lng } });
  await app.keptForOffline();
  await app.tab('Stops').click();
  await app.rows().first().click();
  await app.tap(/^Later/);
  await page.reload();
  expect(asked).toEqual([]);

  await app.tab('Stops').click();
  await app.tap('Route map');
  await expect(page.frameLocator('iframe').getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();
  expect(asked).toContainEqual(expect.stringMatching(/\/\d+\/\d+\/\d+/));
  await expectAccessible(page);
  await app.tap('Back');

  await context.setOffline(true);
  await app.tap('Route map');
  const drawing = page.getByRole('img', { name: 'Map of the depot and 3 stops' });
  const line = (await drawing.locator('polyline').getAttribute('points')).split(' ');
  const across = (number) => drawing.getByText(number, { exact: true }).getAttribute('x');
  expect(line.slice(1, -1).map((point) => point.split(',')[0])).toEqual(await Promise.all(['2', '3', '1'].map(across)));
});
