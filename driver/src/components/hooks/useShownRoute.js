import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useRoutes } from '../../store';

const CATCH_UP_MS = 200;

/** The route, for a list. While the list is covered it catches up a moment later, so that it never delays a tap. */
export function useShownRoute() {
  const live = useRoutes((routes) => routes.route);
  const [caughtUp, setCaughtUp] = useState(live);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setCaughtUp(live)), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [live]);
  return useIsFocused() ? live : caughtUp;
}
