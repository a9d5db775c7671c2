import { system } from './expo-location';

export const tasks = new Map();
export const defineTask = (name, run) => void tasks.set(name, run);

// Android's task manager can't pass a Long to JavaScript, which is what the interval is until it has been restored.
export async function getTaskOptionsAsync(name) {
  if (system.task?.name !== name) return null;
  const { options, isRestored } = system.task;
  return { ...options, timeInterval: isRestored ? options.timeInterval : undefined };
}

/** Android ends the app. It restores the task from JSON, where expo-location misses the interval and uses 2 s. */
export const endProcess = () => void (system.task.isRestored = true);
const RESTORED_INTERVAL_MS = 2000;

// Android 16 off the charger. A job is charged from its start until its task ends, and for 15 s at most. The time that
// the system takes to hand a job over is a guess.
export const QUOTA_MS = 30 * 60_000;
const HANDING_OVER_MS = 100;
const SHORTEST_HEADLESS_JOB_MS = 1000;
const LONGEST_JOB_MS = 15_000;

/**
 * Runs the location task in the background for `ms`, under Jest's fake timers. Fixes come in batches only if the app has
 * had a screen. Once the quota is used up, none is delivered. Resolves to `{ jobs, usedMs }`.
 */
export async function runInBackground(ms, { hadScreen }) {
  const used = { jobs: 0, usedMs: 0 };
  const until = Date.now() + ms;
  while (Date.now() < until && system.task) {
    const { name, options, isRestored } = system.task;
    const intervalMs = isRestored ? RESTORED_INTERVAL_MS : options.timeInterval;
    const count = (hadScreen && Math.ceil(options.deferredUpdatesInterval / intervalMs)) || 1;
    const locations = Array.from({ length: count }, (_, i) => ({
      timestamp: Date.now() + (i + 1) * intervalMs,
      coords: { latitude: 43, longitude: 7.4, accuracy: 10, speed: 0 },
    }));
    await jest.advanceTimersByTimeAsync(count * intervalMs);
    if (used.usedMs >= QUOTA_MS) continue;
    const startedAt = Date.now();
    const shortestMs = hadScreen ? 0 : SHORTEST_HEADLESS_JOB_MS;
    const lastedMs = () => Math.max(shortestMs, Math.min(LONGEST_JOB_MS, Date.now() - startedAt));
    used.jobs += 1;
    tasks
      .get(name)({ data: { locations } })
      .then(() => (used.usedMs += HANDING_OVER_MS + lastedMs()));
  }
  return used;
}
