import { useCallback, useMemo, useState } from 'react';

// A day with more stops than this starts with its routes folded.
const STOPS_SHOWN_AT_ONCE = 60;

/** The ids of the routes whose stops are listed, and `setOpen(routeId, isOpen)`. */
export function useOpenRoutes(routes) {
  const [chosen, setChosen] = useState({});
  const startsOpen = routes.reduce((sum, route) => sum + route.stops.length, 0) <= STOPS_SHOWN_AT_ONCE;
  const open = routes.filter((route) => chosen[route.id] ?? startsOpen).map((route) => route.id);
  // The set changes only when its members do, since the map is redrawn for each new one.
  const members = open.join();
  const openIds = useMemo(() => new Set(members ? members.split(',') : []), [members]);
  const setOpen = useCallback((id, isOpen) => setChosen((before) => ({ ...before, [id]: isOpen })), []);
  return [openIds, setOpen];
}
