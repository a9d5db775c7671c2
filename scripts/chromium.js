import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH, or undefined, which makes Playwright use its own. */
export const findChromium = () =>
  NAMES.flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name))).find(
    existsSync,
  );

/** Playwright's launch options for tests, benchmarks and screenshots. Maps are drawn in software. */
export const launchOptions = (...args) => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--enable-unsafe-swiftshader', ...args],
});
