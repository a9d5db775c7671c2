// Takes the pictures in docs/images from the demo.
import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { SECOND } from '@route-manager/core/time';
import { DESK, openScreen, signInToConsole } from '../e2e/support/console.js';
import { driverApp, PHONE } from '../e2e/support/driver.js';
import { PEOPLE } from '../server/demo/day.js';
import { startDemo } from '../server/demo/start.js';
import { morningZone } from '../server/testing/day.js';
import { makeTempFolder, removeFolder } from '../server/testing/launch.js';
import { launchOptions } from './chromium.js';

const IMAGES = path.resolve(import.meta.dirname, '../docs/images');
const SETTLE_MS = 3 * SECOND;

async function shoot(page, name) {
  // Map tiles and transitions give no signal when they have finished.
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(IMAGES, `${name}.png`) });
}

// The demo begins a few minutes ago and its van is driven up to the present, so that there is something to see.
let behindMs = 400 * SECOND;
const dataDir = await makeTempFolder();
const now = () => Date.now() - behindMs;
const demo = await startDemo({ dataDir, port: 0, timezone: morningZone(now()), now });
for (; behindMs > 0; behindMs -= 5 * SECOND) await demo.van.tick();

const browser = await chromium.launch(launchOptions());
try {
  const phone = () => browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, locale: 'en-US' });

  const customer = await phone();
  await customer.goto(`${demo.url}/demo/next`);
  const drivingHere = async () => {
    await demo.van.tick();
    await customer.goto(`${demo.url}/demo/next`);
    await expect(customer.getByText('Driving to you now')).toBeVisible();
    await expect(customer.getByText('Approximate location')).toBeHidden();
  };
  await expect(drivingHere).toPass({ timeout: 400 * SECOND });
  await shoot(customer, 'tracking');

  const desk = await browser.newPage(DESK);
  await signInToConsole(desk, { url: demo.url, ...PEOPLE.planner });
  await openScreen(desk, 'Live');
  await shoot(desk, 'console');

  const app = driverApp(await phone());
  await app.page.context().setGeolocation(null);
  await app.signIn(demo.url, PEOPLE.driver);
  await shoot(app.page, 'today');
  await app.tap('Open stop');
  await app.checkIn();
  await shoot(app.page, 'stop');
} finally {
  await browser.close();
  await demo.close();
  await removeFolder(dataDir);
}
