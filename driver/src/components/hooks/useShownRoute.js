import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRoutes } from '../../store';

const CATCH_UP_MS = 200;

/**
 * Today's `{ route, nextStopId }`, for a list. While the list is covered it catches up a moment later, so that it never
 * delays the screen that is being tapped.
 */
export function useShownRoute() {
  const live = useRoutes(useShallow(({ route, nextStopId }) => ({ route, nextStopId })));
  const [caughtUp, setCaughtUp] = useState(live);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setCaughtUp(live)), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [live]);
  return useIsFocused() ? live : caughtUp;
}
