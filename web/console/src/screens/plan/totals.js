import { formatKm, formatMinutes, formatNumber } from '../../utils/format.js';

/** A plan's totals, as Plan and Simulation both name them. One that is a `problem` should be zero. */
export const TOTALS = [
  { key: 'vehicles', label: 'Vehicles used', format: formatNumber },
  { key: 'stops', label: 'Stops routed', format: formatNumber },
  { key: 'km', label: 'Distance', format: formatKm },
  { key: 'driveMin', label: 'Driving', format: formatMinutes },
  { key: 'waitMin', label: 'Waiting', format: formatMinutes },
  { key: 'minutes', label: 'Total time', format: formatMinutes },
  { key: 'lateStops', label: 'Late stops', format: formatNumber, problem: 'error' },
  { key: 'unassigned', label: 'Unassigned', format: formatNumber, problem: 'warning' },
];
