// The arrival sum, which every time in the product comes from. Instants are epoch milliseconds.
import { HOUR, SECOND } from './time.js';

/** A break is not planned until this long after a route's first stop. */
export const WORK_BEFORE_BREAK_MS = HOUR;

/** A late start puts off the break's hours. A route that begins after them has none. */
function afterFirstHour({ ms, from, until }, firstStopAt) {
  const delay = Math.max(0, firstStopAt + WORK_BEFORE_BREAK_MS - from);
  return firstStopAt < until ? { ms, from: from + delay, until: until + delay } : null;
}

/**
 * Times each of `calls` for a van that can set off at `startAt`. `timesOf(i, leavesAt)` gives the `{ legSec, serviceSec }`
 * of the call at `i`. A van that is early waits for `opensAt`, and the wait carries forward.
 *
 * `owedBreak`, `{ ms, from, until, firstStopAt }` or null, is taken at the first departure within its hours, or sooner if the
 * next call would leave no room for it. Before the first call it only fills a wait, since a driver who is stopping now says
 * so. It lapses at `until`. The call that follows it has `breakAt`. `firstStopAt` is null until the van has made a stop.
 */
export function walk(calls, { startAt, owedBreak }, timesOf) {
  let leavesAt = startAt;
  let owed = owedBreak;
  return calls.map(({ opensAt }, i) => {
    const { legSec, serviceSec } = timesOf(i, leavesAt);
    const etaFrom = (at) => Math.max(at + legSec * SECOND, opensAt);
    if (owed && i === 0) owed = afterFirstHour(owed, owed.firstStopAt ?? etaFrom(leavesAt));
    let breakAt = null;
    if (owed && leavesAt < owed.until) {
      const begins = Math.max(leavesAt, owed.from);
      const isDue = leavesAt >= owed.from || etaFrom(leavesAt) + serviceSec * SECOND + owed.ms > owed.until;
      if (isDue && (i > 0 || etaFrom(begins + owed.ms) === etaFrom(leavesAt))) {
        [breakAt, leavesAt, owed] = [begins, begins + owed.ms, null];
      }
    }
    const arriveAt = leavesAt + legSec * SECOND;
    const etaAt = etaFrom(leavesAt);
    leavesAt = etaAt + serviceSec * SECOND;
    return { breakAt, legSec, arriveAt, etaAt, serviceSec, leaveAt: leavesAt };
  });
}
