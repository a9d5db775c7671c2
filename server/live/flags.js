// What a planner should know about a stop. A flag that has been marked as seen comes back when its cause happens again.
import { isFarFromDoor } from '@route-manager/core/door-distance';
import { isLatestAttempt, resultOf } from '@route-manager/core/results';
import { hasScanMismatch, matchParcels, scannedCodes } from '@route-manager/core/scans';
import { isAhead, isOnRoute, orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { failedEmailsOf, loadScansOf, scansOf } from '../record/planner-queries.js';
import { groupBy } from '../util/collections.js';

const COLLISIONS = [
  'moved',
  'cancelled',
  'postponed',
  'reopened',
  'two_drivers',
  'already_delivered',
  'left_checked_in',
  'old_address',
  'after_day',
];

const TESTS = {
  mistake: (stop) => stateOf(stop) === 'owed',
  // A miss is dealt with once its order has a new date or is cancelled.
  missed: (stop) => resultOf(stop) === 'missed' && orderStateOf(stop) === 'needs_date' && isLatestAttempt(stop),
  part_delivery: (stop) => stop.missing.length > 0,
  far_from_door: isFarFromDoor,
  not_loaded: (stop, { notLoaded }) => notLoaded.has(stop.id),
  scan_mismatch: (stop, { scanned }) => hasScanMismatch(stop.order.barcodes, scannedCodes(scanned.get(stop.id) ?? [])),
  email_failed: (stop, { failedEmails }) => failedEmails.has(stop.id),
};

export const FLAGS = [...Object.keys(TESTS), ...COLLISIONS];

/** A load check is done once the van has left. It can't have covered an order that came later, or from another van. */
function stopsNotLoaded({ route, timeline }, scans = []) {
  const codes = scannedCodes(scans);
  if (codes.length === 0 || !timeline.started) return [];
  const isCovered = (stop) => !stop.collectFrom && stop.order.createdAt <= scans.at(-1).at;
  const { missing } = matchParcels(route.stops.filter(isOnRoute), codes);
  return missing.flatMap(({ stop }) => (isAhead(stop) && isCovered(stop) ? stop.id : []));
}

/** What the flags of these routes' stops rest on, beyond the stops themselves. */
export async function evidenceOf(db, snapshots) {
  const routeIds = snapshots.map(({ route }) => route.id);
  const loads = groupBy(await loadScansOf(db, routeIds), (scan) => scan.routeId);
  return {
    scanned: groupBy(await scansOf(db, routeIds), (scan) => scan.stopId),
    failedEmails: groupBy(await failedEmailsOf(db, routeIds), (email) => email.stopId),
    notLoaded: new Set(snapshots.flatMap((snapshot) => stopsNotLoaded(snapshot, loads.get(snapshot.route.id)))),
  };
}

function markOf(name, stop, { failedEmails }) {
  // An old address belongs to one visit, so it can happen again after a Reopen.
  if (COLLISIONS.includes(name) && name !== 'old_address') return name;
  return `${name} ${name === 'email_failed' ? failedEmails.get(stop.id).length : stop.attempt}`;
}

/** Each of a stop's flags as `{ name, seen, mark }`. The stop keeps the `mark` of one that has been seen. */
export const flagsOf = (stop, evidence) =>
  [...Object.keys(TESTS).filter((name) => TESTS[name](stop, evidence)), ...stop.flags].map((name) => {
    const mark = markOf(name, stop, evidence);
    return { name, seen: stop.seen.includes(mark), mark };
  });

export const attentionOf = (stop, evidence) => flagsOf(stop, evidence).map(({ name, seen }) => ({ name, seen }));
