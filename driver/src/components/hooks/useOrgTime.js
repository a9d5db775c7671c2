// Instants as text in the org's time zone.
import { isAhead } from '@route-manager/core/stop-state';
import { wallClock } from '@route-manager/core/wall-clock';
import { useMemo } from 'react';
import { PHONE_USES_12_HOURS } from '../../services/hours';
import { useRoutes } from '../../store';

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

export function useWindowText({ windowStart: start, windowEnd: end }) {
  const clock = useWallClock();
  const today = useRoutes((routes) => routes.today);
  return useMemo(() => clock?.window({ start, end }, today), [clock, start, end, today]);
}

/** The slot that a Pending stop's customer was promised, or null where that says no more than the window. */
export function usePromiseText(stop) {
  const { promise, order } = stop;
  const clock = useWallClock();
  if (!clock || !promise || !isAhead(stop)) return null;
  const text = clock.window(promise);
  return text === clock.window({ start: order.windowStart, end: order.windowEnd }) ? null : text;
}
