import { execFileSync } from 'node:child_process';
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
