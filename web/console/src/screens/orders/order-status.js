import { statusLooks } from '@route-manager/core/tokens';

/** What an order's list says of it, by `statusOf`. */
export const STATUS_LABELS = {
  unplanned: 'Not planned',
  ...Object.fromEntries(['Pending', 'CheckedIn', 'Completed'].map((status) => [status, statusLooks[status].label])),
  undated: 'Needs new date',
};

export const statusOf = (order) => (order.needsNewDate ? 'undated' : order.vehicleName ? order.status : 'unplanned');
