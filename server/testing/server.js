import { onTestFinished } from 'vitest';
import { dispatchedDay } from './day.js';
import { driving } from './driving.js';
import { launchServer } from './launch.js';

/** A Thursday morning, before the test fleet's shifts begin. */
export const MORNING = '2027-03-18T07:00:00.000Z';

/** `launchServer` for one Vitest test, with the clock stopped at MORNING unless `at` says otherwise. */
export async function startServer(options) {
  const server = await launchServer({ at: MORNING, ...options });
  onTestFinished(() => server.close());
  return server;
}

/** A server with `dispatchedDay` on it, plus `t`, the first driver's calls as `drive`, and the planner's `detail(stop)`. */
export async function startDay(dayOptions, serverOptions) {
  const t = await startServer(serverOptions);
  const day = await dispatchedDay(t, dayOptions);
  return { ...day, t, drive: driving(day.driver, t.clock), detail: (stop) => day.admin.get(`/stops/${stop.id}`) };
}
