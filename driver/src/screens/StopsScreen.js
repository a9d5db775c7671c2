import { isClosed } from '@route-manager/core/stop-state';
import { useEffect, useRef, useState } from 'react';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { RouteBanners } from '../components/route/RouteBanners';
import { StopList } from '../components/route/StopList';
import { Band } from '../components/ui/Band';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { words } from '../i18n';
import { useRoutes } from '../store';
import { useStopNavigation } from './useStopNavigation';

const NO_STOPS = [];
const FOLD_FROM = 2;

/** How many stops to fold away, so that the next one is on screen with one row above it, however long the route. */
function foldedCount(stops, nextStopId) {
  const earlier = stops.findIndex((stop) => stop.id === nextStopId) - 1;
  return earlier >= FOLD_FROM ? earlier : 0;
}

export function StopsScreen({ navigation }) {
  const stops = useRoutes((routes) => routes.route?.stops ?? NO_STOPS);
  const nextStopId = useRoutes((routes) => routes.nextStopId);
  const [unfoldedAt, setUnfoldedAt] = useState(null);
  const { openStop, goOn } = useStopNavigation();

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [nextStopId]);

  const skip = unfoldedAt === nextStopId ? 0 : foldedCount(stops, nextStopId);
  const openEarlier = stops.slice(0, skip).filter((stop) => !isClosed(stop)).length;
  const done = stops.filter(isClosed).length;

  const details = stops.length > 0 && {
    subtitle: words.stops.progress(done, stops.length),
    progress: [done / stops.length],
    actions: <IconButton icon="map-outline" label={words.map.title} onPress={() => navigation.navigate('RouteMap')} />,
  };
  const unfold = (
    <Button
      icon="chevron-up"
      label={words.stops.earlier(skip, openEarlier)}
      onPress={() => setUnfoldedAt(nextStopId)}
    />
  );

  return (
    <Screen head={<Band title={words.stops.title} {...details} />} footer={<CheckOutDock onCheckedOut={goOn} />}>
      <RouteBanners />
      <StopList ref={list} skip={skip} header={skip > 0 ? unfold : null} onOpen={openStop} />
    </Screen>
  );
}
