// Instants as text in the org's time zone.
import { wallClock } from '@route-manager/core/wall-clock';
import { useMemo } from 'react';
import { useRoutes } from '../../store';
import { PHONE_USES_12_HOURS } from '../../utils/format';

/** Null until the org is known. */
export function useWallClock() {
  const offsets = useRoutes(({ org }) => org?.utcOffsets);
  return useMemo(
    () => (offsets ? wallClock(offsets, { hour12: PHONE_USES_12_HOURS, compact: true }) : null),
    [offsets],
  );
}

/** Null for no instant. */
export function useTimeText(instant) {
  const clock = useWallClock();
  return clock && instant ? clock.time(instant) : null;
}

function useSpanText(start, end) {
  const clock = useWallClock();
  const today = useRoutes((routes) => routes.today);
  return useMemo(() => (clock && start ? clock.window({ start, end }, today) : null), [clock, start, end, today]);
}

export const useWindowText = ({ windowStart, windowEnd }) => useSpanText(windowStart, windowEnd);

/** The slot that an open stop's customer was promised, or null where that says no more than the window. */
export function usePromiseText({ promise, order, status }) {
  const text = useSpanText(promise?.start, promise?.end);
  return text !== useWindowText(order) && status === 'Pending' ? text : null;
}
