// What a driver does at a stop. Each action checks core's rules against what is on screen, writes one row, and only
// then shows. Actions take turns, so a double tap meets the result of the first.
import { LIMITS } from '@route-manager/core/limits';
import { missingProof } from '@route-manager/core/proof-policy';
import { barcodeKey, hasScanMismatch, isExpected, matchScans } from '@route-manager/core/scans';
import { checkedInStop, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { SECOND } from '@route-manager/core/time';
import { isOutOfSequence, upcomingStops } from '@route-manager/core/upcoming';
import { Failure } from '../services/failure.js';
import { createTurns } from './in-turn.js';
import { proofFrom, withinLimit } from './proof-input.js';
import { nextStep } from './stop-view.js';

// The camera reports a code many times a second. It is a second parcel only after it has been out of view this long.
const OUT_OF_VIEW_MS = 2 * SECOND;
const CONFIRMATIONS_KEPT = 200;

export const DOOR_ACTIONS = ['checkIn', 'scan', 'addProof', 'removeProof', 'complete', 'reschedule', 'checkOut'];

export function createDoor({ device, rows, owner, signal, stores, inBackground }, { outbox, routes, onRecorded }) {
  const inTurn = createTurns();
  const confirmations = rows.record(`confirmed/${owner}`, { defaults: { stopIds: [] }, signal });
  const lastSeen = new Map();

  const routeOf = ({ routeId }) => routes.all().find(({ id }) => id === routeId);
  const policyOf = (visit) => visit.policy ?? stores.routes.getState().org.proofPolicy;

  /** Runs `act` in its turn, if the stop is then at one of these steps. */
  const atStep = (stopId, steps, act) =>
    inTurn(() => {
      if (signal.aborted) throw new Failure('signed_out');
      const place = routes.placeOf(stopId);
      if (!place || !steps.includes(nextStep(place.stop))) throw new Failure('stop_changed');
      return act(place);
    });

  async function record(place, event, more) {
    await outbox.add(place.stop, { event: { ...event, routeVersion: routeOf(place)?.version }, ...more });
    onRecorded();
  }

  const recordOutcome = (place, outcome) =>
    record(place, { type: 'outcome', ...outcome, proofIds: place.visit.proofs.map(({ id }) => id) });

  async function confirmSequence(place, confirmed) {
    const { id } = place.stop;
    const { stopIds } = confirmations.get();
    if (stopIds.includes(id) || !isOutOfSequence(routeOf(place), id)) return;
    if (!confirmed) throw new Failure('out_of_sequence');
    await confirmations.save({ stopIds: [...stopIds, id].slice(-CONFIRMATIONS_KEPT) });
  }

  function isStillInView(stopId, code) {
    const key = `${stopId} ${barcodeKey(code)}`;
    const since = Math.abs(device.now() - lastSeen.get(key));
    lastSeen.set(key, device.now());
    return since < OUT_OF_VIEW_MS;
  }

  const actions = {
    checkIn: (stopId, { confirmed = false } = {}) =>
      atStep(stopId, ['checkIn', 'outcome'], async (place) => {
        if (nextStep(place.stop) === 'outcome') return;
        const other = checkedInStop(routes.all().flatMap(({ stops }) => stops));
        if (other) throw new Failure('already_checked_in', { details: { stopId: other.id } });
        await confirmSequence(place, confirmed);
        await record(place, { type: 'checkin' }, { policy: stores.routes.getState().org.proofPolicy });
      }),

    async scan(stopId, text, { camera = false } = {}) {
      const code = withinLimit(text, LIMITS.scannedChars);
      if (!code) throw new Failure('empty');
      const repeat = { result: 'repeat' };
      if (camera && isStillInView(stopId, code)) return repeat;
      return atStep(stopId, ['outcome'], async (place) => {
        const { barcodes } = place.stop.order;
        const { missing, unexpected } = matchScans(barcodes, place.visit.scans);
        const matched = isExpected(missing, code);
        if (!matched && isExpected([...barcodes, ...unexpected], code)) return repeat;
        await record(place, { type: 'scan', code });
        return { result: matched ? 'matched' : 'unexpected' };
      });
    },

    addProof: (stopId, input) =>
      atStep(stopId, ['outcome', 'checkOut'], async ({ stop, visit }) => {
        const { proof, capture } = proofFrom(input);
        const ofKind = visit.proofs.filter(({ kind }) => kind === proof.kind);
        const limit = LIMITS.photosPerStop;
        if (proof.kind === 'photo' && ofKind.length >= limit)
          throw new Failure('too_many_photos', { details: { limit } });
        await outbox.add(stop, { proof }, capture);
        if (capture?.uri) inBackground(device.files.dropCapture(capture.uri));
        const replaced = proof.kind === 'photo' ? [] : ofKind.filter(({ removable }) => removable);
        await inBackground(outbox.remove(replaced.map(({ id }) => outbox.get(id)).filter(Boolean)));
      }),

    async removeProof(proofId) {
      const item = outbox.get(proofId);
      if (item) await atStep(item.stopId, ['outcome'], () => outbox.remove([item]));
    },

    complete: (stopId, { confirmed = false } = {}) =>
      atStep(stopId, ['outcome'], async (place) => {
        const { stop, visit } = place;
        const kinds = missingProof(policyOf(visit), visit.proofs);
        if (kinds.length > 0) throw new Failure('proof_missing', { details: { kinds } });
        if (!confirmed && hasScanMismatch(stop.order.barcodes, visit.scans)) {
          const { unexpected, missing } = matchScans(stop.order.barcodes, visit.scans);
          throw new Failure('scan_mismatch', { details: { unexpected, missing } });
        }
        await recordOutcome(place, { status: 'Completed' });
      }),

    reschedule: (stopId, { reason, note = '' }) =>
      atStep(stopId, ['outcome'], async (place) => {
        if (!Object.keys(RESCHEDULE_REASONS).includes(reason)) throw new Failure('reason_missing');
        const text = withinLimit(note, LIMITS.noteChars);
        await recordOutcome(place, { status: 'Rescheduled', reason, ...(text && { note: text }) });
      }),

    checkOut: (stopId) =>
      atStep(stopId, ['checkOut', null], async (place) => {
        if (nextStep(place.stop) === 'checkOut') await record(place, { type: 'checkout' });
        return (routeOf(place) && upcomingStops(routeOf(place))[0]?.id) ?? null;
      }),
  };

  return { load: confirmations.load, actions };
}
