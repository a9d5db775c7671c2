// Instants as text in the org's time zone.
import { offsetAt } from '@route-manager/core/time';
import { useMemo } from 'react';
import { useRoutes } from '../../store';
import { formatTime, formatWindow, inZone } from '../../utils/format';

function useZoned(instant) {
  const offset = useRoutes(({ org }) => (org && instant ? offsetAt(org.utcOffsets, Date.parse(instant)) : null));
  return useMemo(() => (offset === null ? null : inZone(instant, offset)), [instant, offset]);
}

/** Null for no instant. */
export function useTimeText(instant) {
  const time = useZoned(instant);
  return time && formatTime(time);
}

export function useWindowText({ windowStart, windowEnd }) {
  const start = useZoned(windowStart);
  const end = useZoned(windowEnd);
  const today = useRoutes((routes) => routes.today);
  return useMemo(() => start && formatWindow(start, end, today), [start, end, today]);
}
