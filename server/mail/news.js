// Compares the summary of a delivery with the one that its customer was last sent. An order's `emails` are oldest first.
import { isDeepStrictEqual } from 'node:util';

/**
 * What the customer believes. The second email mentions a change only in passing, so it counts only when it is alone, or
 * when it is wrong about the `summary` and the email before it is not, as between two misses.
 */
export function lastSent(emails, summary) {
  const sent = emails.filter(({ status, told }) => status === 'sent' && told);
  const [full, last] = [sent.findLast(({ kind }) => kind !== 'next'), sent.at(-1)];
  if (!full) return last;
  const isWrong = ['address', 'ending'].some((field) => last.told[field] !== summary[field]);
  return isWrong && !newsBetween(full.told, summary) ? last : full;
}

function newsOfRoute(before, after) {
  // An ending that was `inherited` from 0.1.0 was never emailed, so there is nothing to take back.
  if (before.ending) return before.inherited ? null : 'back';
  if (before.stalled && !after.stalled) return 'late';
  if (!before.expectedAt || !after.expectedAt || before.expectedAt === after.expectedAt) return null;
  if (after.promise && isDeepStrictEqual(before.promise, after.promise)) return null;
  return after.expectedAt > before.expectedAt ? 'late' : 'early';
}

/** 'delivered', 'cancelled', 'missed', 'moved', 'back', 'late', 'early' or 'address', or null while `before` is true. */
export function newsBetween(before, after) {
  const isNewWindow = !isDeepStrictEqual(before.window, after.window);
  if (after.ending === 'delivered' && !before.ending && !isNewWindow && !after.unusual) return null;
  if (after.ending) return after.ending === before.ending ? null : after.ending;
  // No van is coming for a stop that is reopened or edited once its route is over.
  if (after.overdue) return null;
  // The driver is at the wrong door, and what happens there decides what is still true.
  if (after.atEarlierAddress) return null;
  if (after.stalled && !before.stalled) return 'late';
  if (isNewWindow) return 'moved';
  const isNewAddress = !before.ending && before.address && before.address !== after.address;
  return (after.moved ? null : newsOfRoute(before, after)) ?? (isNewAddress ? 'address' : null);
}
