// Fixtures for the driver's browser tests. Every test also fails if the app throws or calls another origin.
import fs from 'node:fs/promises';
import path from 'node:path';
import { MINUTE, toIso } from '@route-manager/core/time';
import bwip from 'bwip-js';
import { launchOptions } from '../../scripts/chromium.js';
import { dispatchedDay } from '../../server/testing/day.js';
import { makeTempFolder, removeFolder } from '../../server/testing/launch.js';
import { driverApp, PHONE } from './driver.js';
import { test as base, expect } from './fixtures.js';

export const FILM = { width: 640, height: 480, codes: ['A1', 'X9'] };

/** One frame of raw video: a Code 128 barcode, black on white. */
function barcodeFrame(text) {
  const { width, height } = FILM;
  const row = Buffer.alloc(width, 235);
  let x = 140;
  for (const [index, modules] of bwip.raw('code128', text, {})[0].sbs.entries()) {
    if (index % 2 === 0) row.fill(16, x, x + modules * 6);
    x += modules * 6;
  }
  const picture = Buffer.alloc(width * height, 235);
  for (let y = height / 4; y < (3 * height) / 4; y++) row.copy(picture, y * width);
  const noColour = Buffer.alloc((width * height) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), picture, noColour]);
}

/** A film for Chromium's fake camera that shows each code for a second, over and over. */
function barcodeFilm() {
  const frames = FILM.codes.flatMap((code) => Array(5).fill(barcodeFrame(code)));
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${FILM.width} H${FILM.height} F5:1 Ip A1:1 C420jpeg\n`), ...frames]);
}

/** Order fields whose windows follow one another, so that the route keeps their order. */
export function inSequence(stops) {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  return (Array.isArray(stops) ? stops : Array(stops).fill({})).map((fields, index) => {
    const opens = now + index * 15 * MINUTE;
    return { windowStart: toIso(opens), windowEnd: toIso(opens + 14 * MINUTE), ...fields };
  });
}

export const test = base.extend({
  launchOptions: [
    async ({ browserName }, use) => {
      const folder = await makeTempFolder();
      const film = path.join(folder, `${browserName}.y4m`);
      await fs.writeFile(film, barcodeFilm());
      await use(launchOptions('--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`));
      await removeFolder(folder);
    },
    { scope: 'worker' },
  ],
  ...PHONE,

  async app({ page, context }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
    const origins = new Set();
    context.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));

    await use(driverApp(page));

    expect(faults).toEqual([]);
    expect([...origins]).toEqual([new URL(page.url()).origin]);
  },

  /** Dispatches a day, with `dispatchedDay`'s options, and signs its driver in. */
  async startDay({ app, server }, use) {
    await use(async ({ stops = 3, ...options } = {}) => {
      const day = await dispatchedDay(server, { stops: inSequence(stops), ...options });
      await app.signIn(server.url, day.driver);
      return { ...day, stopOnServer: (index) => day.admin.get(`/stops/${day.stops[index].id}`) };
    });
  },
});

export { expect };
