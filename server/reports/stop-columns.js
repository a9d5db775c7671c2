// The columns of the results file. Each reads `{ stop, order, route, van, driver, time }`.
import { wasOnTime } from '@route-manager/core/results';
import { HANDOVERS, isOnRoute, RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { asText } from './csv.js';

const REMOVED = { cancelled: 'Cancelled', postponed: 'Not attempted' };
const YES_OR_NO = { true: 'Yes', false: 'No' };

function outcomeOf({ stop, order, route }) {
  if (!isOnRoute(stop)) return REMOVED[stop.removed];
  if (stop.status === 'Pending' && order.needsNewDate) return REMOVED.postponed;
  if (stop.status === 'Pending' && !route.dispatchedAt) return 'Not dispatched';
  if (stop.status === 'CheckedIn') return 'Checked in';
  return stop.missing.length > 0 ? 'Completed in part' : stop.status;
}

export const STOP_COLUMNS = {
  Date: ({ route }) => route.date,
  Reference: ({ order }) => asText(order.reference),
  Customer: ({ order }) => asText(order.customerName),
  Address: ({ order }) => asText(order.address),
  Outcome: outcomeOf,
  Reason: ({ stop }) => RESCHEDULE_REASONS[stop.rescheduleReason],
  'Reason note': ({ stop }) => asText(stop.rescheduleNote),
  Handover: ({ stop }) => HANDOVERS[stop.handover?.to],
  'Handover detail': ({ stop }) => asText(stop.handover?.detail),
  'Missing items': ({ stop }) => asText(stop.missing.join(' | ')),
  'Window start': ({ order, time }) => time(order.windowStart),
  'Window end': ({ order, time }) => time(order.windowEnd),
  'Promise start': ({ stop, time }) => time(stop.promise?.start),
  'Promise end': ({ stop, time }) => time(stop.promise?.end),
  'Check-in time': ({ stop, time }) => time(stop.checkInAt),
  'Outcome time': ({ stop, time }) => time(stop.outcomeAt),
  // An assumed check-out is no real time.
  'Check-out time': ({ stop, time }) => time(stop.checkOutAssumed ? null : stop.checkOutAt),
  'On time': ({ stop }) => YES_OR_NO[wasOnTime(stop)],
  Driver: ({ driver }) => asText(driver),
  Van: ({ van }) => asText(van),
  'Stop id': ({ stop }) => stop.id,
};
