// What a driver does at a stop. Each action checks core's rules against what is on screen, writes one row, and only
// then shows. Actions run one at a time, so a double tap meets the result of the first.
import { distanceFromDoor } from '@route-manager/core/door-distance';
import { nextStep } from '@route-manager/core/driver-stop';
import { LIMITS } from '@route-manager/core/limits';
import { missingProof } from '@route-manager/core/proof-policy';
import { matchParcels } from '@route-manager/core/scans';
import { callsOf } from '@route-manager/core/standing';
import { checkedInStop, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { isOutOfSequence } from '@route-manager/core/upcoming';
import { Failure } from '../services/failure.js';
import { draftFor, handoverAt, othersAtDoor } from './one-door.js';
import { handoverFrom, proofFrom, withinLimit } from './proof-input.js';
import { createScanning } from './scanning.js';

const CONFIRMATIONS_KEPT = 200;

export function createDoor(day, { outbox, routes }) {
  const { device, rows, clock, owner, signal, stores, publish, act, inBackground } = day;
  const confirmations = rows.record(`confirmed/${owner}`, { defaults: { stopIds: [] }, signal });
  const unfinished = rows.record(`door/${owner}`, {
    defaults: { draft: null, recordingAt: null },
    onChange: ({ draft }) => publish('door', { draft }),
    signal,
  });

  const routeOf = ({ routeId }) => routes.byId(routeId);
  const proofsHere = (visit) => visit.proofs.flatMap(({ id }) => outbox.get(id) ?? []);
  const othersAt = (found) => othersAtDoor(routeOf(found), found.stop, stores.routes.getState().leavingIds);
  const handingOver = (found) => handoverAt(found, othersAt(found), unfinished.get().draft);

  function saveDraft({ stop }, fields) {
    const draft = { ...draftFor(stop, unfinished.get().draft), stopId: stop.id, attempt: stop.attempt, ...fields };
    return unfinished.save({ draft });
  }

  /** Runs `task` after the actions before it, if the stop is then at one of these steps. */
  const atStep = (stopId, steps, task) =>
    act(() => {
      const found = routes.placeOf(stopId);
      if (!found || !steps.includes(nextStep(found.stop))) throw new Failure('stop_changed');
      return task(found);
    });

  /** Saves all of `works` or none. Each is an event or a proof, with its `stop`. */
  function recordAll(found, works) {
    const shown = { routeId: found.routeId, routeVersion: routeOf(found)?.version };
    return outbox.addTogether(
      works.map((work) => (work.event ? { ...work, event: { ...work.event, ...shown } } : work)),
    );
  }

  const record = (found, event, more) => recordAll(found, [{ stop: found.stop, event, ...more }]);

  function outcomeOf(stop, proofs, fields) {
    const distanceM = distanceFromDoor(stop.order, stores.tracking.getState().fix, clock.now());
    const proofIds = proofs.map(({ id }) => id);
    return { stop, event: { type: 'outcome', ...(distanceM !== null && { distanceM }), ...fields, proofIds } };
  }

  async function closeVisit(found, works) {
    await recordAll(found, works);
    if (unfinished.get().draft) inBackground(unfinished.save({ draft: null }));
  }

  /** The whole visit of each stop after the first. The last is left for the driver to check out of. */
  function visitsAfter({ visit }, { stops, theirScans }, delivered) {
    return stops.slice(1).flatMap((stop, before) => {
      const proofs = proofsHere(visit).map(({ proof, file }) => ({ stop, id: device.newId(), proof, file }));
      const scans = theirScans.filter(({ stopId }) => stopId === stop.id);
      return [
        { stop: stops[before], event: { type: 'checkout' } },
        { stop, event: { type: 'checkin' }, policy: visit.policy },
        ...scans.map(({ code }) => ({ stop, event: { type: 'scan', code } })),
        ...proofs,
        delivered(stop, proofs),
      ];
    });
  }

  async function confirmCheckIn(found, confirmed) {
    const route = routeOf(found);
    const { id } = found.stop;
    const { today, todayRouteId } = stores.routes.getState();
    const isEarly = route.date > today && route.id !== todayRouteId;
    if (isEarly && !confirmed) throw new Failure('later_day', { details: { date: route.date } });
    const { stopIds } = confirmations.get();
    if (stopIds.includes(id) || !isOutOfSequence(route, id)) return;
    if (!confirmed) throw new Failure('out_of_sequence');
    await confirmations.save({ stopIds: [...stopIds, id].slice(-CONFIRMATIONS_KEPT) });
  }

  const actions = {
    ...createScanning(day, { outbox, routes }, { atStep, othersAt, handingOver, saveDraft, record }),

    checkIn: (stopId, { confirmed = false } = {}) =>
      atStep(stopId, ['checkIn', 'outcome'], async (found) => {
        if (nextStep(found.stop) === 'outcome') return;
        const other = checkedInStop(routes.all().flatMap(({ stops }) => stops));
        if (other) throw new Failure('already_checked_in', { details: { stopId: other.id } });
        await confirmCheckIn(found, confirmed);
        await record(found, { type: 'checkin' }, { policy: stores.routes.getState().org.proofPolicy });
      }),

    chooseHandover: (stopId, input) =>
      atStep(stopId, ['outcome'], (found) => saveDraft(found, { handover: handoverFrom(input) })),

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

    /** A recording has begun at this stop, or with null is over. One that the next launch finds begun was lost. */
    async noteRecording(stopId) {
      publish('door', { lostRecording: null });
      await inBackground(unfinished.save({ recordingAt: stopId }));
    },

    /** Where scans don't match, it asks first. `missing` answers with the `{ stop, code }` that were not handed over. */
    complete: (stopId, { confirmed = false, missing = [] } = {}) =>
      atStep(stopId, ['outcome'], async (found) => {
        const kinds = missingProof(found.visit.policy, found.visit.proofs);
        if (kinds.length > 0) throw new Failure('proof_missing', { details: { kinds } });
        const { stops, codes, theirScans, handover } = handingOver(found);
        const { unexpected, missing: unscanned } = matchParcels(stops, codes);
        if (!confirmed && codes.length > 0 && unexpected.length + unscanned.length > 0) {
          throw new Failure('scan_mismatch', { details: { unexpected, unscanned } });
        }

        const lackedBy = ({ id }) => missing.filter(({ stop }) => stop.id === id).map(({ code }) => code);
        // An order of which nothing came was not delivered, even in part.
        const served = stops.filter((stop) => lackedBy(stop).length < Math.max(1, stop.order.barcodes.length));
        if (served[0] !== found.stop) throw new Failure('nothing_handed_over');
        // The other orders get copies, and only this phone's proof can be copied.
        const copied = proofsHere(found.visit).map(({ proof }) => proof);
        const absent = missingProof(found.visit.policy, copied);
        if (served.length > 1 && absent.length > 0)
          throw new Failure('proof_elsewhere', { details: { kinds: absent } });
        const delivered = (stop, proofs) =>
          outcomeOf(stop, proofs, {
            status: 'Completed',
            ...(handover && { handover }),
            ...(lackedBy(stop).length > 0 && { missing: lackedBy(stop) }),
          });
        const rest = visitsAfter(found, { stops: served, theirScans }, delivered);
        await closeVisit(found, [delivered(found.stop, found.visit.proofs), ...rest]);
      }),

    reschedule: (stopId, { reason, note = '' }) =>
      atStep(stopId, ['outcome'], async (found) => {
        if (!Object.keys(RESCHEDULE_REASONS).includes(reason)) throw new Failure('reason_missing');
        const text = withinLimit(note, LIMITS.noteChars);
        const fields = { status: 'Rescheduled', reason, ...(text && { note: text }) };
        await closeVisit(found, [outcomeOf(found.stop, found.visit.proofs, fields)]);
      }),

    /** Resolves to the next stop's id, or null when none is left, or the van is off the road or has parcels to collect first. */
    checkOut: (stopId) =>
      atStep(stopId, ['checkOut', null], async (found) => {
        if (nextStep(found.stop) === 'checkOut') await record(found, { type: 'checkout' });
        const route = routeOf(found);
        return (route && (checkedInStop(route.stops) ?? (route.offRoad ? null : callsOf(route)[0]?.stop))?.id) ?? null;
      }),
  };

  async function load() {
    await Promise.all([confirmations.load(), unfinished.load()]);
    publish('door', { lostRecording: unfinished.get().recordingAt });
  }

  return { load, actions };
}
