import { useMemo } from 'react';
import { useDoor, useRouteOf, useRoutes, useVisit } from '../../store';
import { handoverAt, othersAtDoor } from '../../store/one-door';

/** What Complete would hand over at this stop, and the `others` at its door that could go with it. */
export function useHandover(stop) {
  const route = useRouteOf(stop.id);
  const leavingIds = useRoutes((routes) => routes.leavingIds);
  const draft = useDoor((door) => door.draft);
  const visit = useVisit(stop.id);
  return useMemo(() => {
    const others = route ? othersAtDoor(route, stop, leavingIds) : [];
    return { others, ...handoverAt({ stop, visit }, others, draft) };
  }, [route, stop, leavingIds, visit, draft]);
}
