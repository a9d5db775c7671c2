import { openCollections } from '@route-manager/core/standing';
import { isAhead } from '@route-manager/core/stop-state';
import { memo, useMemo } from 'react';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { BreakRow } from '../components/route/Break';
import { CallOffice } from '../components/route/CallOffice';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { Collections } from '../components/route/Collections';
import { LoadCheckRow } from '../components/route/LoadCheckRow';
import { NextStopCard } from '../components/route/NextStopCard';
import { PreviewNotice } from '../components/route/PreviewNotice';
import { RouteBanners } from '../components/route/RouteBanners';
import { RouteEnd } from '../components/route/RouteEnd';
import { RouteTotals } from '../components/route/RouteTotals';
import { StopList } from '../components/route/StopList';
import { TrackingNotice } from '../components/route/TrackingNotice';
import { TrackingSwitch } from '../components/route/TrackingSwitch';
import { Band } from '../components/ui/Band';
import { IconButton } from '../components/ui/IconButton';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { showError } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, useRoutes, useSession } from '../store';
import { formatDate } from '../utils/format';
import { stopRows } from '../utils/stopRows';
import { useStopNavigation } from './useStopNavigation';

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

/** Parcels to collect take the next stop's place, unless the driver is at that stop or on the way to it. */
function WhereToGo({ route, next, onOpen }) {
  const isHeading = Boolean(next) && route.said.heading?.stopId === next.stop.id;
  const isFirst = isHeading || (next && !isAhead(next.stop)) || openCollections(route).length === 0;
  return (
    <>
      {next && isFirst && <NextStopCard {...next} isHeading={isHeading} onOpen={onOpen} />}
      <Collections route={route} />
    </>
  );
}

function Overview({ route, next }) {
  const isWorked = useRoutes((routes) => routes.todayRouteId === route.id);
  const units = useRoutes(({ org }) => org?.units);
  const { openStop, showLoadCheck } = useStopNavigation();
  return (
    <>
      <PreviewNotice route={route} />
      <RouteEnd route={route} />
      {!route.gone && <RouteTotals route={route} units={units} />}
      {isWorked && <TrackingSwitch />}
      {isWorked && <TrackingNotice />}
      <WhereToGo route={route} next={next} onOpen={openStop} />
      <LoadCheckRow route={route} onPress={showLoadCheck} />
      {isWorked && next && isAhead(next.stop) && <BreakRow route={route} />}
      <OtherRoutes />
      <SectionTitle>{words.today.allStops}</SectionTitle>
    </>
  );
}

const Today = memo(function Today({ route, nextStopId }) {
  const name = useSession((session) => session.user?.displayName ?? '');
  const today = useRoutes((routes) => routes.today);
  const refreshing = useRoutes((routes) => routes.refreshing);
  const { openStop, goOn } = useStopNavigation();
  const rows = useMemo(() => route && stopRows(route), [route]);
  const next = rows?.find(({ stop }) => stop.id === nextStopId);

  const buttons = (
    <>
      <CallOffice />
      <IconButton
        icon={refreshing ? 'hourglass-outline' : 'refresh'}
        label={words.today.refresh}
        aria-busy={refreshing}
        onPress={() => actions.refresh()}
      />
    </>
  );
  const band = (
    <Band title={words.today.greeting(name.split(' ')[0])} subtitle={today && formatDate(today)} actions={buttons} />
  );

  return (
    <Screen head={band} footer={<CheckOutDock onCheckedOut={goOn} />}>
      <RouteBanners />
      <StopList
        key={route?.id}
        rows={rows}
        nextStopId={nextStopId}
        header={route ? <Overview route={route} next={next} /> : <OtherRoutes />}
        onOpen={openStop}
      />
    </Screen>
  );
});

export const TodayScreen = () => <Today {...useShownRoute()} />;
