// The outbox's two lanes. Events never wait for a proof, and a refused item steps aside for the rest.
import { Failure, isRefusal } from '../services/failure.js';
import { createLane } from './lane.js';
import { workOn } from './stop-view.js';

/** `isHeld(item)` keeps back a proof that the driver can still remove. `onConflict` hears of each 409. */
export function createSender(day, { outbox, isHeld, onConflict }) {
  const { api, device, inBackground } = day;

  async function sendEvent({ id, stopId, routeId, attempt, counter, event }, at) {
    if (!stopId) {
      const { said } = await api.sendRouteEvent(routeId, { id, at, counter, ...event });
      return { answer: { state: 'sent', reply: { routeId, said } } };
    }
    const { stop, said, error } = await api.sendEvent(stopId, { id, at, attempt, counter, ...event });
    const reply = { ...workOn(stop), routeId: stop.routeId, removed: stop.removed, said };
    return { answer: { state: 'sent', reply }, conflict: Boolean(error) };
  }

  async function sendProof({ id, stopId, attempt, proof, file }, at) {
    const part = file && (await device.files.formPart(file.name, file.type));
    if (file && !part) return { answer: { state: 'refused', refusal: { code: 'file_missing', message: null } } };
    await api.sendProof({ id, stopId, at, attempt, ...proof }, part);
    return { answer: { state: 'sent' } };
  }

  function asRefusal(error) {
    if (!(error instanceof Failure && isRefusal(error))) throw error;
    return { answer: { state: 'refused', refusal: { code: error.code, message: error.message } } };
  }

  function firstDue(lane) {
    for (const item of outbox.waiting(lane)) if (!isHeld(item)) return item;
    return null;
  }

  const laneFor = (lane, send) =>
    createLane(day, async () => {
      const item = firstDue(lane);
      if (!item) return false;
      const { answer, conflict } = await send(item, await day.timeToSend(item)).catch(asRefusal);
      await inBackground(outbox.settle(item.id, answer));
      if (conflict) onConflict();
      return true;
    });

  return { events: laneFor('events', sendEvent), proofs: laneFor('proofs', sendProof) };
}
