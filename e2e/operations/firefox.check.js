// The customer's page and its stream in Firefox. Playwright drives only its own build, so this uses WebDriver BiDi.
import puppeteer from 'puppeteer-core';
import { expect, onTestFinished, test } from 'vitest';
import { DEPOT } from '../../server/testing/day.js';
import { startServer } from '../../server/testing/server.js';
import { between, PHONE, trackedDay } from '../tracking/customer.js';
import { run } from './support.js';

test('in Firefox, one open page follows a delivery over its stream, and ends with its link', async () => {
  const asked = [];
  const plugins = [async (app) => app.server.on('request', ({ url }) => url.startsWith('/track/') && asked.push(url))];
  const server = await startServer({ plugins });
  const { admin, van, route, stops, links } = await trackedDay(server, { stops: 2 });
  const executablePath = (await run('which', ['firefox-esr'])).stdout.trim();
  const browser = await puppeteer.launch({ browser: 'firefox', executablePath, defaultViewport: PHONE });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  const shows = (words) => expect.poll(() => page.$eval('main', (main) => main.innerText)).toMatch(words);

  await page.goto(links[0]);
  await shows(/Scheduled.*Promised window/s);
  await expect.poll(() => asked.at(-1)).toMatch(/\/stream$/);
  const askedBefore = asked.length;

  await van.isAt(DEPOT);
  await van.say(route, 'heading', { stopId: stops[0].id });
  server.clock.advance(30_000);
  await van.isAt(between(DEPOT, stops[0].order));
  await shows(/You're next.*Driving to you now/s);
  await van.checkIn(stops[0]);
  await shows(/Your driver is here/);
  await van.complete(stops[0], { handover: { to: 'reception' } });
  await shows(/Delivered.*Left at reception/s);
  expect(asked).toHaveLength(askedBefore);

  await page.goto(`${links[1]}.`);
  await shows(/planned next/);
  // Headless Firefox has WebGL on some machines only, and the page must settle either way.
  await page.waitForSelector('.pin.van, #map-failure:not([hidden])');
  expect(await page.$eval('html', (html) => html.scrollWidth - html.clientWidth)).toBe(0);
  await admin.patch(`/orders/${stops[1].orderId}`, { customerEmail: 'corrected@example.com' });
  await shows(/Link expired/);
  expect(errors).toEqual([]);
});
