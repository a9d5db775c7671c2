import { matchParcels } from '@route-manager/core/scans';
import { isAhead } from '@route-manager/core/stop-state';
import { visitedStops } from '@route-manager/core/upcoming';
import { memo, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { BreakRow } from '../components/route/Break';
import { TrackingSwitch } from '../components/route/Location';
import { RouteTotals } from '../components/route/RouteTotals';
import { StopList } from '../components/route/StopList';
import { WhereToGo } from '../components/route/WhereToGo';
import { IconButton } from '../components/ui/Button';
import { View } from '../components/ui/elements';
import { Group, Row } from '../components/ui/Row';
import { SectionTitle, Text } from '../components/ui/Text';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useRoutes } from '../store';
import { colors } from '../theme';
import { formatDate } from '../utils/format';
import { stopRows } from '../utils/stopRows';
import { useStopNavigation } from './useStopNavigation';

function OtherRoutes() {
  const routes = useRoutes((state) => state.otherRoutes);
  if (routes.length === 0) return null;
  return (
    <>
      <SectionTitle>{words.today.otherRoutes}</SectionTitle>
      <Group>
        {routes.map(({ id, date, vehicle, stops }) => (
          <Row
            key={id}
            icon="calendar-outline"
            title={formatDate(date)}
            detail={words.today.otherRoute(vehicle.name, stops.length)}
            onPress={() => actions.showRoute(id).catch(showError)}
          />
        ))}
      </Group>
    </>
  );
}

/** A row's look and detail, until the first stop is begun, on a route that lists barcodes. */
function loadCheckOf(route) {
  if (visitedStops(route).length > 0) return null;
  const { matched, missing, unexpected } = matchParcels(route.stops, route.loaded);
  if (matched.length + missing.length === 0) return null;
  if (route.loaded.length === 0) return { detail: words.load.idle(missing.length) };
  const tone = missing.length + unexpected.length > 0 ? 'warning' : 'success';
  return { tone, detail: words.load.summary(missing.length, unexpected.length) };
}

function RouteName({ vehicle, date }) {
  const refreshing = useRoutes((routes) => routes.refreshing);
  return (
    <View style={styles.named}>
      <View style={styles.names}>
        <Text variant="label" color={colors.muted}>
          {formatDate(date)}
        </Text>
        <Text variant="title" heading={2} numberOfLines={2}>
          {vehicle.name}
        </Text>
      </View>
      <IconButton
        look="plain"
        icon={refreshing ? 'hourglass-outline' : 'refresh'}
        label={words.today.refresh}
        aria-busy={refreshing}
        onPress={() => actions.refresh()}
      />
    </View>
  );
}

function Overview({ route, next }) {
  const isWorked = useRoutes((routes) => routes.todayRouteId === route.id);
  const { openStop, showLoadCheck } = useStopNavigation();
  const { stops, distanceKm, durationMin } = route;
  const loadCheck = loadCheckOf(route);
  return (
    <>
      <WhereToGo route={route} next={next} onOpen={openStop} />
      {(isWorked || loadCheck) && (
        <Group>
          {isWorked && <TrackingSwitch />}
          {loadCheck && <Row icon="barcode-outline" title={words.load.title} {...loadCheck} onPress={showLoadCheck} />}
          {isWorked && next && (next.collection || isAhead(next.stop)) && <BreakRow route={route} />}
        </Group>
      )}
      <RouteName vehicle={route.vehicle} date={route.date} />
      {!route.gone && <RouteTotals stops={stops.length} distanceKm={distanceKm} durationMin={durationMin} />}
      <OtherRoutes />
      {stops.length > 0 && <SectionTitle>{words.today.allStops}</SectionTitle>}
    </>
  );
}

// The stops start below the fold. A browser, which reloads the app far more often, draws them after the first frame.
const ROWS = { inSight: Platform.OS === 'web' ? 1 : 4, windowSize: 4 };

const Today = memo(function Today({ route }) {
  const { openStop } = useStopNavigation();
  const rows = useMemo(() => route && stopRows(route), [route]);
  const next = rows?.find(({ isNext }) => isNext);
  const header = route ? <Overview route={route} next={next} /> : <OtherRoutes />;
  return <StopList key={route?.id} rows={rows} nextId={next?.id} {...ROWS} header={header} onOpen={openStop} />;
});

export const TodayScreen = () => <Today route={useShownRoute()} />;

const styles = StyleSheet.create({
  named: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  names: { flex: 1 },
});
