import { Stack } from '@mantine/core';
import { moonOutline, paperPlane } from 'ionicons/icons';
import { Fragment, memo } from 'react';
import { Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { StatusTag, Tag } from '../../components/Tag.jsx';
import { CourseTags, Interludes, stopTime } from '../../routes/Course.jsx';
import { LateTag, OFF_ROAD, RouteCard, RouteHeader, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { runningLate } from '../../routes/running-order.js';
import { countOf, formatKm, formatMinutes, formatNumber } from '../../utils/format.js';
import { DraggableStop, useRouteEnd } from './Dragging.jsx';
import { DriverChooser, IdleDriverChooser } from './DriverChooser.jsx';

const endOf = (route) => ({
  position: { routeId: route.id, vehicleId: route.vehicleId, index: route.stops.length },
  where: `the end of ${route.vehicle.name}`,
});

function FoldedTarget({ route, isOpen, children }) {
  const target = useRouteEnd({ ...endOf(route), id: `header-${route.id}`, look: 'into', disabled: isOpen });
  return <div {...target}>{children}</div>;
}

function ReturnToDepot({ route, children }) {
  const target = useRouteEnd({ ...endOf(route), id: `end-${route.id}`, look: 'before' });
  return (
    <div className={`${classes.row} ${classes.depot}`} {...target}>
      {children}
    </div>
  );
}

function Stops({ route, date, clock, isLocked, onPress }) {
  const time = (at) => clock.time(at, date);
  const row = (stop, index) => {
    const line = (
      <StopLine
        number={route.dispatchedAt ? stop.number : index + 1}
        order={stop.order}
        time={stopTime(stop, time)}
        window={clock.window(stop.order, date)}
      >
        {stop.pastShift && <Tag tone="warning" icon={moonOutline} label="After the shift" />}
        <CourseTags route={route} stop={stop} />
        {stop.status !== 'Pending' && <StatusTag status={stop.status} />}
      </StopLine>
    );
    if (stop.status !== 'Pending') {
      return <li className={`${classes.row} ${classes.fixed}`}>{line}</li>;
    }
    return (
      <DraggableStop
        id={stop.id}
        name={stop.order.customerName}
        where={`stop ${index + 1} of ${route.vehicle.name}`}
        position={{ routeId: route.id, index }}
        disabled={isLocked}
        onPress={onPress}
      >
        {line}
      </DraggableStop>
    );
  };
  return route.stops.map((stop, index) => (
    <Fragment key={stop.id}>
      <Interludes route={route} stop={stop} time={time} />
      {row(stop, index)}
    </Fragment>
  ));
}

// Once a route is being driven, its stops' ETAs say more than its planned start and end.
function hoursOf({ departAt, returnAt, shiftEndAt, dispatchedAt }, time) {
  const planned = dispatchedAt ? '' : `Leaves ${time(departAt)}, and is back at ${time(returnAt)}. `;
  return `${planned}The shift ends at ${time(shiftEndAt)}.`;
}

const UnfoldedRoute = memo(function UnfoldedRoute(props) {
  const { route, date, clock } = props;
  return (
    <>
      <ol>
        <Stops {...props} />
      </ol>
      <ReturnToDepot route={route}>
        {route.stops.length === 0 ? 'No stops. Drag one here.' : hoursOf(route, (at) => clock.time(at, date))}
      </ReturnToDepot>
    </>
  );
});

const ChangeButton = ({ vehicle, onChange }) => (
  <Press size="xs" flex="none" aria-label={`Change ${vehicle.name} for this date`} onClick={() => onChange(vehicle.id)}>
    Change
  </Press>
);

function wordsOf({ code, message }, { stops }) {
  const count = stops.filter((stop) => stop.pastShift).length;
  if (code !== 'shift' || count === 0) return message;
  return `${countOf(count, 'stop')} would keep it out past its shift. Press Change to choose a later shift end, a hand-over or a new date.`;
}

const Heading = memo(function Heading({ route, isOpen, setOpen, onChange }) {
  const late = runningLate(route.stops);
  const problems = route.problems.filter((problem) => problem.blocking);
  const summary = [
    countOf(route.stops.length, 'stop'),
    formatKm(route.distanceKm),
    formatMinutes(route.durationMin),
    `load ${formatNumber(route.load)} of ${formatNumber(route.vehicle.capacity)}`,
  ];
  return (
    <FoldedTarget route={route} isOpen={isOpen}>
      <RouteHeader
        name={route.vehicle.name}
        isOpen={isOpen}
        onToggle={() => setOpen(route.id, !isOpen)}
        summary={summary.join(' · ')}
      >
        {late > 0 && <LateTag label={`${late} late`} />}
        {route.vehicle.offRoad ? (
          <Tag {...OFF_ROAD} />
        ) : (
          route.dispatchedAt && <Tag tone="success" icon={paperPlane} label="Sent" />
        )}
        <DriverChooser route={route} />
        <ChangeButton vehicle={route.vehicle} onChange={onChange} />
      </RouteHeader>
      {problems.length > 0 && (
        <Stack gap={4} px="sm" pb={8}>
          {problems.map((problem) => (
            <Notice key={problem.code} tone="warning" py={4}>
              {wordsOf(problem, route)}
            </Notice>
          ))}
        </Stack>
      )}
    </FoldedTarget>
  );
});

export const PlannedRoute = ({ color, isOpen, setOpen, onChange, ...props }) => (
  <RouteCard name={props.route.vehicle.name} color={color}>
    <Heading route={props.route} isOpen={isOpen} setOpen={setOpen} onChange={onChange} />
    {isOpen && <UnfoldedRoute {...props} />}
  </RouteCard>
);

export function IdleVehicle({ plan, vehicle, onChange }) {
  const position = { routeId: null, vehicleId: vehicle.id, index: 0 };
  const target = useRouteEnd({
    id: `idle-${vehicle.id}`,
    position,
    where: `${vehicle.name}, which has no stops`,
    look: 'into',
  });
  return (
    <RouteCard name={vehicle.name}>
      <div className={classes.row} {...target}>
        <span className={classes.who}>
          <strong className="clip">{vehicle.name}</strong>
          {!vehicle.offRoad && plan.routes.length > 0 && <span>Not used. Drag a stop here.</span>}
        </span>
        {vehicle.offRoad ? <Tag {...OFF_ROAD} /> : <IdleDriverChooser planId={plan.id} vehicle={vehicle} />}
        <ChangeButton vehicle={vehicle} onChange={onChange} />
      </div>
    </RouteCard>
  );
}
