// Timed work. Each job has a row with its next due time, and the process that moves that time forward runs it.
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';

const TICK_MS = SECOND;
/** How far the clocks of two machines may differ. */
const SKEW_MS = 10 * SECOND;

/** A real write that nothing reads, for the health check. */
export const tryWrite = (db, dueAt) =>
  db
    .insertInto('jobs')
    .values({ name: 'health', dueAt })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }))
    .execute();

export function createJobs({ db, now, log }) {
  const jobs = new Map();
  const closing = new AbortController();
  let timer;

  async function claim(name, everyMs) {
    const dueAt = toIso(now() + everyMs);
    // A job is never due further ahead than its interval, unless the clock has since gone back.
    const isDue = (row) =>
      row('jobs.dueAt', '<=', toIso(now())).or('jobs.dueAt', '>', toIso(now() + everyMs + SKEW_MS));
    const taken = await db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }).where(isDue))
      .returning('name')
      .executeTakeFirst();
    return Boolean(taken);
  }

  async function runIfDue(name, job) {
    try {
      job.askedAt = now();
      if (await claim(name, job.everyMs)) await job.work(closing.signal);
    } catch (error) {
      if (!closing.signal.aborted) log.error({ err: error, job: name }, 'A timed job failed');
    } finally {
      job.running = null;
    }
  }

  // Asking again within a minute lets this process take over soon after a restart or a peer's death.
  const isTimeToAsk = ({ askedAt, everyMs }) => now() < askedAt || now() >= askedAt + Math.min(everyMs, MINUTE);

  function tick() {
    for (const [name, job] of jobs) if (!job.running && isTimeToAsk(job)) job.running = runIfDue(name, job);
  }

  return {
    /** `work` is given a signal that aborts at shutdown. */
    every: (name, everyMs, work) => jobs.set(name, { everyMs, work, askedAt: 0, running: null }),
    names: () => [...jobs.keys()],
    /** Runs one job now, whether or not it is due. */
    run: (name) => jobs.get(name).work(closing.signal),
    start() {
      timer = setInterval(tick, TICK_MS);
    },
    async close() {
      clearInterval(timer);
      closing.abort();
      await Promise.all([...jobs.values()].map((job) => job.running));
    },
  };
}
