import { STATE_WORDS } from '@route-manager/core/results';
import { isOut } from '@route-manager/core/standing';
import { HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { downloadOutline, flash, radioOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useClock, useGet } from '../../api/queries.js';
import { DialogButton, LinkButton } from '../../components/Actions.jsx';
import { DateChooser } from '../../components/DateChooser.jsx';
import { Figures } from '../../components/Figures.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { asRunning, stopsLeft, withResult } from '../../routes/running.js';
import { routeColor } from '../../routes/route-points.js';
import { ListAndMap, runningLate, useOpenRoutes } from '../../routes/RouteParts.jsx';
import { useChosenDate } from '../../utils/chosen-date.js';
import { formatNumber } from '../../utils/format.js';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import { InsertDialog } from '../plan/InsertDialog.jsx';
import { Unassigned } from '../plan/Unassigned.jsx';
import { NoMailNotice } from '../settings/NoMailNotice.jsx';
import { StopPanel } from '../stop/StopPanel.jsx';
import { Attention } from './Attention.jsx';
import { LiveMap } from './LiveMap.jsx';
import { LiveRoute } from './LiveRoute.jsx';
import { ResultsDialog } from './ResultsDialog.jsx';

const POLL_MS = 4000;
const URGENT_WINDOW_MS = 2 * HOUR;

/** Today's urgent order starts with a window from now, or the cheapest place for it could be the evening. */
function urgentOrder(clock, date) {
  const from = Math.floor(Date.now() / MINUTE) * MINUTE;
  const soon = { windowStart: toIso(from), windowEnd: toIso(from + URGENT_WINDOW_MS) };
  return { urgent: true, ...(date === clock.today() && soon) };
}

export function Live() {
  const clock = useClock();
  const [date] = useChosenDate();
  const query = useGet('/live', { date }, { refetchInterval: POLL_MS, select: asRunning });
  const [inserting, setInserting] = useState(null);

  const urgentDialog = (close) => (
    <OrderDialog
      title="Urgent order"
      order={urgentOrder(clock, date)}
      submitLabel="Find a route"
      onSaved={setInserting}
      onClose={close}
    />
  );
  const actions = (
    <>
      <DialogButton icon={downloadOutline} dialog={(close) => <ResultsDialog onClose={close} />}>
        Results
      </DialogButton>
      <DialogButton main icon={flash} disabled={!query.data?.routes.length} dialog={urgentDialog}>
        Urgent order
      </DialogButton>
    </>
  );
  return (
    <Screen title="Live" beside={<DateChooser />} actions={actions}>
      <Loaded query={query} what="the routes">
        {(live) =>
          live.routes.length + live.workedAfterDay.length > 0 ? (
            <Board key={date} {...live} now={query.dataUpdatedAt} />
          ) : (
            <Empty
              icon={radioOutline}
              title="Nothing is dispatched for this date"
              text="Routes show here once you dispatch them."
            >
              <LinkButton to="/plan">Open Plan</LinkButton>
            </Empty>
          )
        }
      </Loaded>
      {inserting && <InsertDialog order={inserting} onClose={() => setInserting(null)} />}
    </Screen>
  );
}

function figuresOf(routes, unassigned) {
  const stops = routes.flatMap((route) => route.stops);
  const having = (result) => withResult(stops, result).length;
  const counted = (label, count, tone) => [label, formatNumber(count), count > 0 ? tone : undefined];
  return [
    [
      'Vans out',
      `${routes.filter((route) => isOut(route) && route.hasLeft && !route.offRoad).length} of ${routes.length}`,
    ],
    counted('Stops left', stopsLeft(stops)),
    counted(STATE_WORDS.delivered, having('delivered')),
    counted(STATE_WORDS.missed, having('missed'), 'warning'),
    counted('Served late', stops.filter((stop) => stop.late).length - runningLate(stops), 'warning'),
    counted('Running late', runningLate(stops), 'error'),
    counted('Unassigned', unassigned.count, 'warning'),
  ];
}

function Board({ date, routes, unassigned = { count: 0, orders: [] }, workedAfterDay, now }) {
  const [openIds, setOpen] = useOpenRoutes(routes);
  const [stopId, setStopId] = useState(null);
  const map = <LiveMap date={date} routes={routes} openIds={openIds} onSelect={setStopId} />;
  const attention = (
    <Attention routes={routes} workedAfterDay={workedAfterDay} onSelect={setStopId}>
      <Unassigned date={date} items={unassigned.orders.map((order) => ({ order }))} count={unassigned.count} />
    </Attention>
  );
  return (
    <>
      <Figures label="Progress" figures={figuresOf(routes, unassigned)}>
        <NoMailNotice />
      </Figures>
      <ListAndMap label="Routes" attention={attention} map={map}>
        {routes.map((route, index) => (
          <LiveRoute
            key={route.id}
            route={route}
            color={routeColor(index)}
            date={date}
            now={now}
            isOpen={openIds.has(route.id)}
            setOpen={setOpen}
            onSelect={setStopId}
          />
        ))}
      </ListAndMap>
      {stopId && <StopPanel stopId={stopId} onSelect={setStopId} />}
    </>
  );
}
