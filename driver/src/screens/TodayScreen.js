import { memo } from 'react';
import { View } from 'react-native';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { NextStopCard } from '../components/route/NextStopCard';
import { RouteBanners } from '../components/route/RouteBanners';
import { RouteTotals } from '../components/route/RouteTotals';
import { StopList } from '../components/route/StopList';
import { TrackingNotice } from '../components/route/TrackingNotice';
import { TrackingSwitch } from '../components/route/TrackingSwitch';
import { Band } from '../components/ui/Band';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useRoutes, useSession } from '../store';
import { styles } from '../styles/TodayScreen.styles';
import { formatDate } from '../utils/format';
import { useStopNavigation } from './useStopNavigation';

function Finished({ stops }) {
  const having = (status) => stops.filter((stop) => stop.status === status).length;
  return (
    <Row
      look="done"
      icon="flag"
      title={words.today.finished}
      detail={words.today.finishedBody(having('Completed'), having('Rescheduled'))}
    />
  );
}

function OtherRoutes() {
  const routes = useRoutes((state) => state.otherRoutes);
  if (routes.length === 0) return null;
  return (
    <>
      <SectionTitle>{words.today.otherRoutes}</SectionTitle>
      {routes.map(({ id, date, vehicle, stops }) => (
        <Row
          key={id}
          icon="calendar-outline"
          title={formatDate(date)}
          detail={words.today.otherRoute(vehicle.name, stops.length)}
          onPress={() => actions.showRoute(id).catch(showError)}
        />
      ))}
    </>
  );
}

function Overview({ route, nextStopId, onOpen }) {
  const today = useRoutes((routes) => routes.today);
  if (!route)
    return (
      <View style={styles.overview}>
        <OtherRoutes />
      </View>
    );

  const next = route.stops.findIndex((stop) => stop.id === nextStopId);
  return (
    <View style={styles.overview}>
      {route.date !== today && (
        <Notice tone="neutral" icon="calendar-outline" text={words.today.notToday(formatDate(route.date))} />
      )}
      {route.finished && <Finished stops={route.stops} />}
      <RouteTotals route={route} />
      <TrackingSwitch />
      <TrackingNotice />
      {next >= 0 && <NextStopCard stop={route.stops[next]} number={next + 1} onOpen={onOpen} />}
      <OtherRoutes />
      <SectionTitle>{words.today.allStops}</SectionTitle>
    </View>
  );
}

const Today = memo(function Today({ route, nextStopId }) {
  const name = useSession((session) => session.user?.displayName ?? '');
  const today = useRoutes((routes) => routes.today);
  const refreshing = useRoutes((routes) => routes.refreshing);
  const { openStop, goOn } = useStopNavigation();

  const refresh = (
    <IconButton
      icon={refreshing ? 'hourglass-outline' : 'refresh'}
      label={words.today.refresh}
      aria-busy={refreshing}
      onPress={() => actions.refresh()}
    />
  );
  const band = (
    <Band title={words.today.greeting(name.split(' ')[0])} subtitle={today && formatDate(today)} actions={refresh} />
  );

  return (
    <Screen head={band} footer={<CheckOutDock onCheckedOut={goOn} />}>
      <RouteBanners />
      <StopList
        stops={route?.stops}
        nextStopId={nextStopId}
        header={<Overview route={route} nextStopId={nextStopId} onOpen={openStop} />}
        onOpen={openStop}
      />
    </Screen>
  );
});

export const TodayScreen = () => <Today {...useShownRoute()} />;
