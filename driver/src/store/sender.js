// The outbox's two lanes. Events never wait for a proof, and a refused item steps aside for the rest.
import { isAtDoor, replyFrom } from '@route-manager/core/driver-stop';
import { Failure, isRefusal } from '../services/failure.js';
import { createLane } from './lane.js';

// One odd answer may be a Wi-Fi login page, or a proxy that is being restarted.
const TRIES = 3;

const refused = (code, message = null) => ({ state: 'refused', refusal: { code, message } });

/** `onConflict` hears of each 409. */
export function createSender(day, { outbox, routes, receipts, onConflict }) {
  const { api, device, clock, settleClock, stores, inBackground } = day;
  const failures = new WeakMap();
  // An upload that keeps failing goes behind the rest of its lane.
  const setAside = new WeakMap();
  let asides = 0;

  async function sendEvent({ id, stopId, routeId, attempt, phoneId, counter, restores, event }, at) {
    const body = { id, at, phoneId, counter, ...event };
    if (!stopId) return { state: 'sent', reply: { routeId, said: (await api.sendRouteEvent(routeId, body)).said } };
    // The server would acknowledge a check-out that has no outcome, and do nothing with it.
    const outcome = outbox.about(stopId).find((item) => item.state === 'refused' && item.event?.type === 'outcome');
    if (event.type === 'checkout' && outcome?.attempt === attempt)
      return { state: 'refused', refusal: outcome.refusal };
    const answer = await api.sendEvent(stopId, { ...body, attempt, afterRestore: restores && true });
    return { state: 'sent', reply: replyFrom(answer), conflict: Boolean(answer.error) };
  }

  async function sendProof({ id, stopId, attempt, proof, file }, at) {
    const part = file && (await device.files.formPart(file.name, file.type));
    if (file && !part) return refused('file_missing');
    await api.sendProof({ id, stopId, at, attempt, ...proof }, part);
    return { state: 'sent' };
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
    setAside.set(item, (asides += 1));
    throw error;
  }

  // The server can't take a proof back, so one waits for as long as the driver can still remove it.
  function isHeld({ proof, stopId, attempt }) {
    const stop = proof && routes.placeOf(stopId)?.stop;
    return Boolean(stop) && isAtDoor(stop) && attempt >= stop.attempt;
  }

  function firstDue(kind) {
    const due = outbox.inState('waiting').filter((item) => item[kind] && !isHeld(item));
    return due.sort((a, b) => (setAside.get(a) ?? 0) - (setAside.get(b) ?? 0))[0];
  }

  const laneFor = (kind, send) =>
    createLane(day, async () => {
      const item = firstDue(kind);
      if (!item) return false;
      await settleClock(item);
      const { conflict, ...answer } = await send(item, clock.forServer(item)).catch((error) => asRefusal(item, error));
      if (answer.state === 'sent') receipts.add(item.id);
      await inBackground(outbox.settle(item.id, answer));
      if (conflict) onConflict();
      return true;
    });

  return { events: laneFor('event', sendEvent), proofs: laneFor('proof', sendProof) };
}
