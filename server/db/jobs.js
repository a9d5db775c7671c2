// Timed work. Each job has a row with its next due time, and the process that moves that time forward runs it.
import { SECOND, toIso } from '@route-manager/core/time';

const TICK_MS = SECOND;

export function createJobs({ db, now, log }) {
  const jobs = new Map();
  const closing = new AbortController();
  let timer;

  async function claim(name, everyMs) {
    const dueAt = toIso(now() + everyMs);
    const taken = await db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }).where('jobs.dueAt', '<=', toIso(now())))
      .returning('name')
      .executeTakeFirst();
    return Boolean(taken);
  }

  async function runIfDue(name, job) {
    try {
      // Asking again within a minute lets this process take over soon after a restart or a peer's death.
      job.askAt = now() + Math.min(job.everyMs, 60 * SECOND);
      if (await claim(name, job.everyMs)) await job.work(closing.signal);
    } catch (error) {
      if (!closing.signal.aborted) log.error({ err: error, job: name }, 'A timed job failed');
    } finally {
      job.running = null;
    }
  }

  function tick() {
    for (const [name, job] of jobs) if (!job.running && job.askAt <= now()) job.running = runIfDue(name, job);
  }

  return {
    /** `work` is given a signal that aborts at shutdown. */
    every: (name, everyMs, work) => jobs.set(name, { everyMs, work, askAt: 0, running: null }),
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
