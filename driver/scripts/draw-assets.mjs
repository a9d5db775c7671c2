// Draws the app's icon and splash mark, and synthesizes its alert sound, into assets/. Run it after changing them.
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { colors } from '@route-manager/core/tokens';
import { launchOptions } from '../../scripts/chromium.js';
import { appDir } from './expo.mjs';

const asset = (name) => path.join(appDir, 'assets', name);

// A road that winds from the depot to a pin with a tick cut out of it, in a 100 by 100 box.
const mark = (ink, road) => `
  <mask id="tick">
    <rect width="100" height="100" fill="white"/>
    <path d="M59 26l6.5 6.5 12-13" fill="none" stroke="black" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="M68 3a23 23 0 0 1 23 23c0 14-14 26-20.5 31.5a4 4 0 0 1-5 0C59 52 45 40 45 26A23 23 0 0 1 68 3z" fill="${ink}" mask="url(#tick)"/>
  <path d="M36 46H24a11 11 0 0 0 0 22h50a11 11 0 0 1 0 22H34" fill="none" stroke="${road}" stroke-width="9" stroke-linecap="round"/>
  <circle cx="16" cy="90" r="9" fill="${ink}"/>`;

const ON_BLUE = mark(colors.onBrand, colors.onBrandMuted);
const ground = (fill) => `<rect width="100" height="100" fill="${fill}"/>`;

const centred = (size, shapes = ON_BLUE) =>
  `<svg x="${50 - size / 2}" y="${50 - size / 2}" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;

const ICON = ground(colors.brand) + centred(56);
const PICTURES = [
  { name: 'icon.png', px: 1024, shapes: ICON },
  ...[192, 512].map((px) => ({ name: `../public/icon-${px}.png`, px, shapes: ICON })),
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon.png', px: 1024, shapes: centred(44) },
  { name: 'mark.png', px: 480, shapes: ON_BLUE },
  { name: 'badge.png', px: 144, shapes: ground(colors.surface) + centred(62, mark(colors.brand, colors.accent)) },
];

async function drawPictures() {
  const browser = await chromium.launch(launchOptions());
  for (const { name, px, shapes } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: px, height: px } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg>`);
    await page.screenshot({ path: asset(name), omitBackground: true });
  }
  await browser.close();
}

/** Two soft rising notes, as 16-bit mono WAV. */
function writeChime() {
  const rate = 16_000;
  const note = (hz, t) => (t < 0 ? 0 : Math.sin(2 * Math.PI * hz * t) * Math.min(1, t * 200) * Math.exp(-9 * t));
  const samples = Int16Array.from(
    { length: 0.7 * rate },
    (_, i) => 14_000 * (note(784, i / rate) + note(1175, i / rate - 0.15)),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of this block
  header.writeUInt16LE(1, 20); // uncompressed
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  fs.writeFileSync(asset('chime.wav'), Buffer.concat([header, Buffer.from(samples.buffer)]));
}

await drawPictures();
writeChime();
