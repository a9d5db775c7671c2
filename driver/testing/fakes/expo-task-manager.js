import { system } from './expo-location';

export const tasks = new Map();
export const defineTask = (name, run) => void tasks.set(name, run);
export const getTaskOptionsAsync = async (name) => (system.task?.name === name ? system.task.options : null);

// Android 16 off the charger. A job is charged from its start until its task ends, and for 15 s at most. The time that
// the system takes to hand a job over is a guess.
export const QUOTA_MS = 30 * 60_000;
const HANDING_OVER_MS = 100;
const LONGEST_JOB_MS = 15_000;

/**
 * Runs the location task in the background for `ms`, under Jest's fake timers. Fixes come in batches only if the app has
 * had a screen. Once the quota is used up, none is delivered. Resolves to `{ jobs, usedMs }`.
 */
export async function runInBackground(ms, { hadScreen }) {
  const used = { jobs: 0, usedMs: 0 };
  const until = Date.now() + ms;
  while (Date.now() < until && system.task) {
    const { name, options } = system.task;
    const count = (hadScreen && Math.ceil(options.deferredUpdatesInterval / options.timeInterval)) || 1;
    const locations = Array.from({ length: count }, (_, i) => ({
      timestamp: Date.now() + (i + 1) * options.timeInterval,
      coords: { latitude: 43, longitude: 7.4, accuracy: 10, speed: 0 },
    }));
    await jest.advanceTimersByTimeAsync(count * options.timeInterval);
    if (used.usedMs >= QUOTA_MS) continue;
    const startedAt = Date.now();
    used.jobs += 1;
    tasks
      .get(name)({ data: { locations } })
      .then(() => (used.usedMs += HANDING_OVER_MS + Math.min(LONGEST_JOB_MS, Date.now() - startedAt)));
  }
  return used;
}
