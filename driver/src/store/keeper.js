// What becomes of work once the server has it: it leaves the outbox for the copies, and comes back from them if the
// server turns out to have lost it. These steps take turns, so that none removes what another has just put back.
import { HOUR } from '@route-manager/core/time';
import { createCopies } from './copies.js';
import { createTurns } from './in-turn.js';
import { inOrder } from './outbox.js';
import { missingOf } from './receipts.js';
import { nextStep } from './stop-view.js';

// A server that acknowledges an item and never has it must not be sent it for ever.
const MOST_RESTORES = 10;

export function createKeeper(day, { outbox, routes, receipts, onRecovered }) {
  const { api, device, rows, signal, inBackground } = day;
  const copies = createCopies(day, outbox);
  const inTurn = createTurns();
  let recovering = null;
  let sweptAt = null;

  rows.whenFull(copies.makeRoom, signal);

  async function tidy() {
    const open = new Set(routes.all().flatMap((route) => (route.finished ? [] : route.id)));
    const isOver = ({ stopId, routeId, attempt, event }) => {
      if (!stopId) return !event.code || !open.has(routeId);
      const stop = routes.placeOf(stopId)?.stop;
      const isOpen = stop && ['outcome', 'checkOut'].includes(nextStep(stop));
      const isAllSent = outbox.ofStop(stopId).every((item) => item.proof || item.state === 'sent');
      return isAllSent && (!isOpen || attempt < stop.attempt);
    };
    const over = outbox.sent().filter(isOver);
    // Proofs go first, since their routes need no write for it.
    await copies.takeOver(over.filter((item) => item.proof));
    const events = over.filter((item) => item.event);
    await routes.cache.absorbReplies(events);
    if (!signal.aborted) await copies.takeOver(events);
  }

  // The receipts change last, so after a kill at any step the server refuses the next request and this runs again.
  async function recover() {
    const [asked, sent] = [receipts.ids(), outbox.sent()];
    const acknowledged = [...new Map([...(await copies.all()), ...sent].map((item) => [item.id, item])).values()];
    const missing = await missingOf(api, acknowledged);
    const lost = acknowledged.filter(({ id, restores = 0 }) => missing.has(id) && restores < MOST_RESTORES);
    await Promise.all([routes.cache.rewind(), outbox.sendAgain(lost)].map(inBackground));
    const stored = acknowledged
      .filter(({ id }) => !missing.has(id))
      .sort(inOrder)
      .map(({ id }) => id);
    await onRecovered(() => receipts.renew(asked, stored));
  }

  return {
    /** Puts away the sent items of visits that are over. Old copies go only when the server has just told the time. */
    tidy: ({ answered }) =>
      inTurn(async () => {
        if (signal.aborted) return;
        await inBackground(tidy());
        if (!answered || (sweptAt !== null && Math.abs(device.now() - sweptAt) < HOUR)) return;
        sweptAt = device.now();
        await copies.sweep();
      }),

    /** For when the server has gone back. Rejects if it can't be asked what it has. */
    recover: () => (recovering ??= inTurn(recover).finally(() => (recovering = null))),
    erase: copies.erase,
  };
}
