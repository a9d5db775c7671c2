import { matchParcels } from '@route-manager/core/scans';
import { useMemo } from 'react';
import { NoRoute } from '../components/route/NoRoute';
import { Scanner } from '../components/stop/Scanner';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useRoutes } from '../store';

const { load } = words;

function LoadCheck({ route, onDone }) {
  const matches = useMemo(() => matchParcels(route.stops, route.loaded), [route]);
  const { matched, missing, unexpected } = matches;
  return (
    <Scanner
      title={load.count(matched.length, matched.length + missing.length)}
      summary={route.loaded.length > 0 && load.summary(missing.length, unexpected.length)}
      matches={matches}
      labels={load.results}
      empty={load.empty}
      ownerOf={({ stop }) => stop && words.stops.named(stop)}
      headlineOf={({ stop }) => stop && load.stop(stop.number)}
      onScan={(code, options) => actions.scanLoad(route.id, code, options)}
      onTakeBack={(code) => actions.unscanLoad(route.id, code).catch(showError)}
      onDone={onDone}
    />
  );
}

/** The scanner over the whole route, before leaving. Each parcel shows its stop's number, for loading in order. */
export function LoadCheckScreen({ navigation }) {
  const route = useRoutes((routes) => routes.route);
  if (route) return <LoadCheck route={route} onDone={navigation.goBack} />;
  return (
    <Screen head={<Header title={load.title} onBack={navigation.goBack} />}>
      <NoRoute />
    </Screen>
  );
}
