import { isClosed } from '@route-manager/core/stop-state';
import { memo, useState } from 'react';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { RouteBanners } from '../components/route/RouteBanners';
import { StopList } from '../components/route/StopList';
import { Band } from '../components/ui/Band';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { words } from '../i18n';
import { useStopNavigation } from './useStopNavigation';

const FOLD_FROM = 2;

/** How many stops to fold away, so that the next one is on screen with one row above it, however long the route. */
function foldedCount(stops, nextStopId) {
  const earlier = stops.findIndex((stop) => stop.id === nextStopId) - 1;
  return earlier >= FOLD_FROM ? earlier : 0;
}

const Stops = memo(function Stops({ route, nextStopId }) {
  const stops = route?.stops ?? [];
  const [unfoldedAt, setUnfoldedAt] = useState(null);
  const { openStop, goOn, showMap } = useStopNavigation();

  const skip = unfoldedAt === nextStopId ? 0 : foldedCount(stops, nextStopId);
  const openEarlier = stops.slice(0, skip).filter((stop) => !isClosed(stop)).length;
  const done = stops.filter(isClosed).length;

  const details = stops.length > 0 && {
    subtitle: words.stops.progress(done, stops.length),
    progress: [done / stops.length],
    actions: <IconButton icon="map-outline" label={words.map.title} onPress={showMap} />,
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
      <StopList
        stops={route?.stops}
        nextStopId={nextStopId}
        skip={skip}
        header={skip > 0 ? unfold : null}
        onOpen={openStop}
      />
    </Screen>
  );
});

export const StopsScreen = () => <Stops {...useShownRoute()} />;
