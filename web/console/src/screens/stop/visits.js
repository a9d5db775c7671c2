// What the stop's panel and its printed page both say of a visit. A visit is the stop itself, or one of its earlier ones.
import { arrivalOf, outcomeWords } from '@route-manager/core/results';
import { HANDOVERS, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { formatMetres } from '../../utils/format.js';

const CAPTIONS = {
  signature: (proof) => `Signed by ${proof.signerName}`,
  photo: () => 'Photo',
  note: () => 'Note',
  voice: (proof) => (proof.durationSec ? `Voice recording, ${Math.round(proof.durationSec)} s` : 'Voice recording'),
};

export const captionOf = (proof) => CAPTIONS[proof.kind](proof);

const withDetail = (words, detail) => [words, detail].filter(Boolean).join(': ');

/** `[label, value]` pairs. The panel and the page each have their own way to write a `time`, a `span` and `codes`. */
export function visitFacts(visit, { time, span, codes }) {
  const { order, promise, handover, planner } = visit;
  return [
    ['Reference', order.reference],
    ['Customer', order.customerName],
    ['Address', order.address],
    ['Window', span(order)],
    ['Promised', promise && span({ windowStart: promise.start, windowEnd: promise.end })],
    ['Arrived', arrivalOf(visit) && time(visit.checkInAt)],
    [outcomeWords(visit), visit.outcomeAt && time(visit.outcomeAt)],
    ['Reason', withDetail(RESCHEDULE_REASONS[visit.rescheduleReason], !planner && visit.rescheduleNote)],
    ['Handed to', handover && withDetail(HANDOVERS[handover.to], handover.detail)],
    ['Not handed over', codes(visit.missing)],
    ['From the door', visit.distanceM !== null && formatMetres(visit.distanceM)],
    ['Recorded by', planner && `The office (${planner.displayName})`],
    ['Office note', visit.officeNote],
    ['Driver', visit.driver?.displayName],
    ['Van', visit.vehicle.name],
  ];
}

/** The proof of one visit. Proof that no outcome names goes by its attempt and driver, and failing that to the stop. */
export function proofsOf(stop, visit) {
  const visits = [...stop.earlierVisits, stop];
  const visitOf = (proof) =>
    visits.findLast(({ proofIds }) => proofIds.includes(proof.id)) ??
    visits.findLast(({ attempt, driverId }) => attempt === proof.attempt && driverId === proof.driverId) ??
    stop;
  return stop.proofs.filter((proof) => visitOf(proof) === visit);
}
