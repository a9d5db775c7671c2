import { useState } from 'react';
import { lazyModule, useDrawings } from '../components/hooks/lazyModule';
import { mapMarks } from '../components/route/mapMarks';
import { NoRoute } from '../components/route/NoRoute';
import { StreetMap } from '../components/route/StreetMap';
import { Band } from '../components/ui/Band';
import { ErrorNotice } from '../components/ui/Notice';
import { Screen, Scroll } from '../components/ui/Screen';
import { words } from '../i18n';
import { loadMapbox } from '../services/mapbox';
import { useOutbox, useRoutes, useTracking } from '../store';

const useMapbox = lazyModule(loadMapbox);

/** Streets from Mapbox where they can be had. With no token, no signal or no tiles, the route is drawn by itself. */
function RouteMap({ route }) {
  const nextStopId = useRoutes((routes) => routes.nextStopId);
  const fix = useTracking((tracking) => (tracking.on ? tracking.fix : null));
  const { module: mapbox } = useMapbox();
  const { module: drawings, error } = useDrawings();
  const [noTiles, setNoTiles] = useState(useOutbox((outbox) => outbox.offline));
  const units = useRoutes(({ org }) => org?.units);
  const shapes = { ...mapMarks(route, nextStopId), fix, units };

  if (mapbox && !noTiles) return <StreetMap mapbox={mapbox} {...shapes} onFail={() => setNoTiles(true)} />;
  if (drawings) return <drawings.RouteSketch {...shapes} />;
  return (
    <Scroll>
      <ErrorNotice error={error} />
    </Scroll>
  );
}

export function RouteMapScreen({ navigation }) {
  const route = useRoutes((routes) => routes.route);
  return (
    <Screen head={<Band title={words.map.title} subtitle={words.map.subtitle} onBack={navigation.goBack} />}>
      {route ? <RouteMap route={route} /> : <NoRoute />}
    </Screen>
  );
}
