import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRoutes } from '../../store';

/**
 * Today's `{ route, nextStopId }`, for a list. While the list is covered it catches up in spare time, so that it never
 * delays the screen that is being tapped.
 */
export function useShownRoute() {
  const live = useRoutes(useShallow(({ route, nextStopId }) => ({ route, nextStopId })));
  const deferred = useDeferredValue(live);
  return useIsFocused() ? live : deferred;
}
