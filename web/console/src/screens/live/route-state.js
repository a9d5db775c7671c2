import { isOut } from '@route-manager/core/standing';
import { isClosed } from '@route-manager/core/stop-state';
import { MINUTE } from '@route-manager/core/time';
import { cafeOutline, checkmarkCircle, cloudOfflineOutline, navigate, pause, timeOutline } from 'ionicons/icons';
import { OFF_ROAD } from '../../routes/RouteParts.jsx';
import { formatMinutes } from '../../utils/format.js';

export function stateOf(route, time) {
  if (route.offRoad) return OFF_ROAD;
  if (route.finishedAt) return { tone: 'success', icon: checkmarkCircle, label: 'Finished' };
  if (route.phase === 'over' && route.upcoming.length > 0)
    return { tone: 'warning', icon: timeOutline, label: 'Unfinished' };
  if (route.phase === 'on_break')
    return { tone: 'neutral', icon: cafeOutline, label: `Break until ${time(route.breakUntil)}` };
  if (!isOut(route)) return { tone: 'neutral', icon: timeOutline, label: 'Not started' };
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
