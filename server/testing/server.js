import { onTestFinished } from 'vitest';
import { launchServer } from './launch.js';

/** A Thursday morning, before the test fleet's shifts begin. */
export const MORNING = '2027-03-18T07:00:00.000Z';

/** `launchServer` for one Vitest test, with the clock stopped at MORNING unless `at` says otherwise. */
export async function startServer(options) {
  const server = await launchServer({ at: MORNING, ...options });
  onTestFinished(() => server.close());
  return server;
}
