// The arrival sum, which every time in the product comes from. Instants are epoch milliseconds.
import { SECOND } from './time.js';

/**
 * Times each of `calls` for a van that can set off at `startAt`. `timesOf(i, leavesAt)` gives the `{ legSec, serviceSec }`
 * of the call at `i`. A van that is early waits for `opensAt`, and the wait carries forward.
 *
 * `owedBreak`, `{ ms, from, until }` or null, is taken at the first departure within its hours, or sooner if the next call
 * would leave no room for it. Before the first call it only fills a wait, since a driver who is stopping now says so.
 * It lapses at `until`. The call that follows it has `breakAt`.
 */
export function walk(calls, { startAt, owedBreak }, timesOf) {
  let leavesAt = startAt;
  let owed = owedBreak;
  return calls.map(({ opensAt }, i) => {
    const { legSec, serviceSec } = timesOf(i, leavesAt);
    const etaFrom = (at) => Math.max(at + legSec * SECOND, opensAt);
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
