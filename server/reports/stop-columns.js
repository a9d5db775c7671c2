// The columns of the results file. Each reads `{ stop, visit, route, crew, time }`, where `visit` is the stop's result.
import { arrivalOf, outcomeWords, resultOf, wasOnTime } from '@route-manager/core/results';
import { HANDOVERS, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { asText } from './csv.js';

const YES_OR_NO = { true: 'Yes', false: 'No' };

function earlierVisits({ stop, visit, time }) {
  const source = ({ recordedBy, order }) => (recordedBy ? 'recorded by the office' : `at ${order.address}`);
  const describe = (earlier) => `${outcomeWords(earlier)} ${time(earlier.outcomeAt)} ${source(earlier)}`;
  return stop.earlierVisits.filter((earlier) => earlier !== visit).map(describe);
}

export const STOP_COLUMNS = {
  Date: ({ route }) => route.date,
  Reference: ({ visit }) => asText(visit.order.reference),
  Customer: ({ visit }) => asText(visit.order.customerName),
  Address: ({ visit }) => asText(visit.order.address),
  Outcome: ({ visit, route }) =>
    route.dispatchedAt || resultOf(visit) !== 'ahead' ? outcomeWords(visit) : 'Not dispatched',
  Reason: ({ visit }) => RESCHEDULE_REASONS[visit.rescheduleReason],
  'Reason note': ({ visit }) => asText(visit.rescheduleNote),
  Handover: ({ visit }) => HANDOVERS[visit.handover?.to],
  'Handover detail': ({ visit }) => asText(visit.handover?.detail),
  'Missing items': ({ visit }) => asText(visit.missing.join(' | ')),
  'Window start': ({ visit, time }) => time(visit.order.windowStart),
  'Window end': ({ visit, time }) => time(visit.order.windowEnd),
  'Promise start': ({ stop, time }) => time(stop.promise?.start),
  'Promise end': ({ stop, time }) => time(stop.promise?.end),
  'Check-in time': ({ visit, time }) => time(arrivalOf(visit)),
  'Outcome time': ({ visit, time }) => time(visit.outcomeAt),
  // An assumed check-out is no real time.
  'Check-out time': ({ visit, time }) => time(visit.checkOutAssumed ? null : visit.checkOutAt),
  'On time': ({ visit }) => YES_OR_NO[wasOnTime(visit)],
  Driver: ({ crew }) => asText(crew.driver?.displayName),
  Van: ({ crew }) => asText(crew.vehicle.name),
  'Stop id': ({ stop }) => stop.id,
  'Stop number': ({ stop }) => stop.number,
  'Recorded by the office': ({ crew }) => asText(crew.planner?.displayName),
  'Office note': ({ visit }) => asText(visit.officeNote),
  'Earlier visits': (row) => asText(earlierVisits(row).join(' | ')),
};
