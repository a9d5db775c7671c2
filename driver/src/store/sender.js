// The outbox's two lanes. Events never wait for a proof, and a refused item steps aside for the rest.
import { Failure, isRefusal } from '../services/failure.js';
import { createLane } from './lane.js';
import { workOn } from './stop-view.js';

// One odd answer may be a Wi-Fi login page, or a proxy that is being restarted.
const TRIES = 3;

const refused = (code, message = null) => ({ answer: { state: 'refused', refusal: { code, message } } });

/** `isHeld(item)` keeps back a proof that the driver can still remove. `onConflict` hears of each 409. */
export function createSender(day, { outbox, receipts, isHeld, onConflict }) {
  const { api, device, clock, settleClock, stores, inBackground } = day;
  const failures = new WeakMap();

  async function sendEvent({ id, stopId, routeId, attempt, counter, restores, event }, at) {
    if (!stopId) {
      const { said } = await api.sendRouteEvent(routeId, { id, at, counter, ...event });
      return { answer: { state: 'sent', reply: { routeId, said } } };
    }
    const { stop, said, error } = await api.sendEvent(stopId, {
      id,
      at,
      attempt,
      counter,
      afterRestore: restores && true,
      ...event,
    });
    const reply = { ...workOn(stop), routeId: stop.routeId, removed: stop.removed, said };
    return { answer: { state: 'sent', reply }, conflict: Boolean(error) };
  }

  async function sendProof({ id, stopId, attempt, proof, file }, at) {
    const part = file && (await device.files.formPart(file.name, file.type));
    if (file && !part) return refused('file_missing');
    await api.sendProof({ id, stopId, at, attempt, ...proof }, part);
    return { answer: { state: 'sent' } };
  }

  /** The answer for an item that will never be taken. Rejects for one that should be tried again. */
  async function asRefusal(item, error) {
    if (!(error instanceof Failure)) throw error;
    if (isRefusal(error)) return refused(error.code, error.message);
    const { proxyStatus } = error.details ?? {};
    const isProxy = isRefusal({ status: proxyStatus });
    // A proxy may also hang up on a large upload, with no answer that the phone can read.
    const isOwnFault = isProxy || (item.proof && !stores.outbox.getState().offline);
    failures.set(item, isOwnFault ? (failures.get(item) ?? 0) + 1 : 0);
    if (proxyStatus === 413) return refused('proxy_too_large');
    if (failures.get(item) < TRIES) throw error;
    // The refusal is of this item only if the server can be reached without it.
    if (isProxy) return api.receipts([]).then(() => refused('proxy_refused'));
    outbox.stepAside(item.id);
    throw error;
  }

  function firstDue(lane) {
    for (const item of outbox.waiting(lane)) if (!isHeld(item)) return item;
    return null;
  }

  const laneFor = (lane, send) =>
    createLane(day, async () => {
      const item = firstDue(lane);
      if (!item) return false;
      await settleClock(item);
      const { answer, conflict } = await send(item, clock.forServer(item)).catch((error) => asRefusal(item, error));
      if (answer.state === 'sent') receipts.add(item.id);
      await inBackground(outbox.settle(item.id, answer));
      if (conflict) onConflict();
      return true;
    });

  return { events: laneFor('events', sendEvent), proofs: laneFor('proofs', sendProof) };
}
