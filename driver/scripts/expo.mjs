import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const appDir = path.resolve(import.meta.dirname, '..');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no network and no prompts. Its output shows only if it fails. */
export function expo(args, { cwd = appDir, env } = {}) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Exports the phone bundles into `out`. Gives, by platform, the path of its `bundle` and the list of its `assets`. */
export function exportBundles(out, platforms) {
  expo(['export', ...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', out]);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(out, 'metadata.json'), 'utf8'));
  return Object.fromEntries(
    platforms.map((platform) => [
      platform,
      { ...fileMetadata[platform], bundle: path.join(out, fileMetadata[platform].bundle) },
    ]),
  );
}
