// Compares what a customer was last told with the fate of their delivery. An order's `emails` are oldest first, and each
// one that has gone keeps what it `told`.
import { isDeepStrictEqual } from 'node:util';

const AT_THE_ADDRESS = [null, 'customer', 'someone_else'];

/** What the customer believes. The second email mentions a change only in passing, so it counts only when it is alone. */
export function lastTold(emails) {
  const sent = emails.filter(({ status, told }) => status === 'sent' && told);
  return sent.findLast(({ kind }) => kind !== 'next') ?? sent.at(-1);
}

function newsOfDelivery(told, fate) {
  if (told.ending === 'delivered') return null;
  const isSurprise = told.ending !== null || !isDeepStrictEqual(told.window, fate.window);
  return isSurprise || fate.inPart || !AT_THE_ADDRESS.includes(fate.leftWith) ? 'delivered' : null;
}

function newsOfTime(told, fate) {
  if (told.stalled && !fate.stalled) return 'late';
  if (!told.expectedAt || !fate.expectedAt || told.expectedAt === fate.expectedAt) return null;
  if (fate.promise && isDeepStrictEqual(told.promise, fate.promise)) return null;
  return fate.expectedAt > told.expectedAt ? 'late' : 'early';
}

/** 'delivered', 'cancelled', 'missed', 'moved', 'back', 'late', 'early' or 'address', or null while `told` is still true. */
export function newsBetween(told, fate) {
  if (fate.ending === 'delivered') return newsOfDelivery(told, fate);
  if (fate.ending) return fate.ending === told.ending ? null : fate.ending;
  if (fate.stalled && !told.stalled) return 'late';
  // No van is coming for a stop that is reopened or edited once its route is over.
  if (fate.overdue) return null;
  if (!isDeepStrictEqual(told.window, fate.window)) return 'moved';
  // An ending from before there were updates was never emailed, so there is nothing to take back.
  if (told.ending) return told.inherited ? null : 'back';
  return newsOfTime(told, fate) ?? (told.address && told.address !== fate.address ? 'address' : null);
}
