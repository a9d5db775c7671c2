import { hasOutcome } from '@route-manager/core/stop-state';
import { atOneDoor } from '@route-manager/core/upcoming';
import { colors, tones } from '../../theme';
import { statusLook } from '../stop/statusLook';

function paintOf(stop, isNext) {
  if (isNext) return { fill: colors.brand, ink: colors.onBrand, rank: 2 };
  if (!hasOutcome(stop)) return { fill: colors.surface, ink: colors.brand, rank: 1 };
  const { text, ground } = tones[statusLook(stop).tone];
  return { fill: ground, ink: text, rank: 0 };
}

/**
 * What both maps draw: the `line` from the depot and back, and the stops as `marks`, the most important last.
 * Of two that are alike, that is the earlier stop. A mark that hides others at its door has a plus.
 */
export function mapMarks({ depot, stops }, nextStopId) {
  const marks = stops.map((stop) => ({
    id: stop.id,
    label: `${stop.number}${stops.some((other) => other !== stop && atOneDoor(other.order, stop.order)) ? '+' : ''}`,
    lat: stop.order.lat,
    lng: stop.order.lng,
    ...paintOf(stop, stop.id === nextStopId),
  }));
  return { depot, line: [depot, ...marks, depot], marks: [...marks].reverse().sort((a, b) => a.rank - b.rank) };
}
