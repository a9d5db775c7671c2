import { isClosed } from '@route-manager/core/stop-state';
import { MINUTE } from '@route-manager/core/time';
import { checkmarkCircle, cloudOfflineOutline, navigate, pause, timeOutline } from 'ionicons/icons';
import { formatMinutes } from '../../utils/format.js';

export function stateOf(route) {
  if (route.finishedAt) return { tone: 'success', icon: checkmarkCircle, label: 'Finished' };
  if (!route.startedAt) return { tone: 'neutral', icon: timeOutline, label: 'Not started' };
  if (route.paused) return { tone: 'warning', icon: pause, label: 'Tracking paused' };
  if (route.stale) return { tone: 'warning', icon: cloudOfflineOutline, label: 'Position stale' };
  return { tone: 'active', icon: navigate, label: 'On the road' };
}

export function lastHeard({ lastHeardAt }, now) {
  if (!lastHeardAt) return 'phone not heard from yet';
  const minutes = Math.floor((now - Date.parse(lastHeardAt)) / MINUTE);
  return minutes < 1 ? 'last heard just now' : `last heard ${formatMinutes(minutes)} ago`;
}

export const closedCount = (stops) => stops.filter(isClosed).length;
export const lateCount = (stops) => stops.filter((stop) => stop.late && !isClosed(stop)).length;
