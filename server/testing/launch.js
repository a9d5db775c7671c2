// The real server on a loopback port with a throwaway folder, for any test runner or benchmark.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readConfig } from '../config.js';
import { startApp } from '../start.js';
import { httpClient } from './client.js';
import { createTestDatabase } from './database.js';

export const makeTempFolder = () => fs.mkdtemp(path.join(os.tmpdir(), 'route-manager-test-'));
export const removeFolder = (folder) => fs.rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** With `start` the clock stands still until it is advanced. Without, it is the real clock plus what was advanced. */
export function createClock(start) {
  let offset = 0;
  const base = start ? () => Date.parse(start) : Date.now;
  const now = () => base() + offset;
  return {
    now,
    iso: (fromNowMs = 0) => new Date(now() + fromNowMs).toISOString(),
    advance: (ms) => void (offset += ms),
  };
}

/**
 * Gives `{ url, app, services, clock, dataDir, guest, restart, close }`. `env` holds settings, `at` stops the clock at
 * an instant, and `inMemory` keeps SQLite off the disk. Other options go to `startApp`. Timed jobs are off by default.
 */
export async function launchServer({ env, at, inMemory = false, ...options } = {}) {
  const dataDir = await makeTempFolder();
  const database = await createTestDatabase();
  const clock = createClock(at);
  const defaults = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: database.url, LOG_LEVEL: 'error' };
  const config = { ...readConfig({ ...defaults, ...env }), inMemory };
  const start = (port) =>
    startApp({ config: { ...config, port }, now: clock.now, runJobs: false, checkReplies: true, ...options });

  let running = await start(config.port);
  const { url } = running;
  return {
    url,
    clock,
    dataDir: config.dataDir,
    guest: httpClient(url),
    get app() {
      return running.app;
    },
    get services() {
      return running.services;
    },
    /** `whileDown()` runs between the stop and the start. */
    async restart(whileDown) {
      await running.close();
      await whileDown?.();
      running = await start(Number(new URL(url).port));
    },
    async close() {
      await running.close();
      await Promise.all([database.drop(), removeFolder(dataDir)]);
    },
  };
}
