// A stop as the driver sees it: the newest copy from the server with the unsent events on top, so that no poll can
// undo a delivery.
import { scannedCodes } from '@route-manager/core/scans';
import { awaitsCheckOut, changesFrom, isElsewhere, UNTOUCHED } from '@route-manager/core/stop-state';

// The fields that drivers' work and reopens change, and that `revision` counts. The rest belong to the route's version.
const WORK_FIELDS = [...Object.keys(UNTOUCHED), 'attempt', 'reopenedAt', 'reopenedFrom', 'revision'];

export const NO_VISIT = { scans: [], proofs: [], policy: null };

export const workOn = (stop) => Object.fromEntries(WORK_FIELDS.map((field) => [field, stop[field]]));

/** `stop` with the work of `other`, a copy of it, if that is the newer. */
export function withNewerWork(stop, other) {
  if (!other || other.revision <= stop.revision) return stop;
  // The banner has yet to tell of a reopen that is first heard of this way.
  const announcedAttempt = stop.announcedAttempt ?? stop.attempt;
  return { ...stop, ...workOn(other), announcedAttempt };
}

export const withReplies = (stop, items) => items.reduce((newest, { reply }) => withNewerWork(newest, reply), stop);

export const isAtDoor = (stop) => stop.status === 'CheckedIn' && !stop.elsewhere;

/** What the stop's main button does: 'checkIn', 'outcome', 'checkOut', or null when nothing is left. */
export function nextStep(stop) {
  if (isAtDoor(stop)) return 'outcome';
  if (awaitsCheckOut(stop)) return 'checkOut';
  return stop.status === 'Pending' || (stop.elsewhere && stop.status !== 'Completed') ? 'checkIn' : null;
}

export function viewOfStop(cached, items, { owner, corrected }) {
  const lastStep = items.findLast(({ event }) => event?.type === 'checkin' || event?.type === 'outcome');
  // A check-in stands until its outcome, sent or not. Another driver's must not take the stop from one at the door.
  const stands = (item) => item.state !== 'sent' || (item === lastStep && item.event.type === 'checkin');
  let stop = withReplies(cached, items);
  for (const item of items.filter((each) => each.event && stands(each))) {
    const changes = changesFrom(stop, {
      ...item.event,
      attempt: item.attempt,
      at: corrected(item),
      driverId: owner,
    });
    if (changes) stop = { ...stop, ...changes };
  }
  // The server means "not by this route's driver". Here it means "not by me", which differs once a route changes hands.
  const elsewhere = isElsewhere(stop, owner);
  return elsewhere === stop.elsewhere ? stop : { ...stop, elsewhere };
}

/**
 * The scans and proofs of the present visit, and the proof policy that was in force at its check-in. A visit that was begun
 * on another phone has what that phone sent, and the `usualPolicy`.
 */
export function visitAt(stop, items, usualPolicy) {
  // A server that was restored from a backup may have forgotten a reopen.
  const current = items.filter((item) => item.attempt >= stop.attempt);
  if (current.length === 0 && !isAtDoor(stop)) return NO_VISIT;
  const sent = stop.visit?.attempt === stop.attempt ? stop.visit : NO_VISIT;
  const fromElsewhere = (list) => list.filter(({ id }) => !current.some((item) => item.id === id));
  return {
    scans: scannedCodes([...fromElsewhere(sent.scans), ...current.flatMap(({ event }) => event ?? [])]),
    proofs: [
      ...fromElsewhere(sent.proofs).map((proof) => ({ ...proof, file: null, removable: false })),
      ...current
        .filter((item) => item.proof)
        .map(({ id, at, proof, file }) => ({ id, at, ...proof, file: file?.name ?? null, removable: isAtDoor(stop) })),
    ],
    policy: current.findLast((item) => item.policy)?.policy ?? usualPolicy,
  };
}
