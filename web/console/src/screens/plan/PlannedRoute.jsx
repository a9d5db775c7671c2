import { Stack } from '@mantine/core';
import { paperPlane } from 'ionicons/icons';
import { memo } from 'react';
import { Notice } from '../../components/Notice.jsx';
import { StatusTag, Tag } from '../../components/Tag.jsx';
import { LateTag, RouteCard, RouteHeader, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { countOf, formatKm, formatMinutes, formatNumber } from '../../utils/format.js';
import { DraggableStop, useRouteEnd } from './Dragging.jsx';
import { DriverChooser } from './DriverChooser.jsx';

const endOf = (route) => ({
  place: { routeId: route.id, vehicleId: route.vehicleId, index: route.stops.length },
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
  return route.stops.map((stop, index) => {
    const line = (
      <StopLine
        number={index + 1}
        order={stop.order}
        time={clock.time(stop.outcomeAt ?? stop.checkInAt ?? stop.plannedArrival, date)}
        window={clock.window(stop.order, date)}
      >
        {stop.status !== 'Pending' && <StatusTag status={stop.status} />}
        {stop.status === 'Pending' && stop.late && (
          <LateTag label={`${formatMinutes(Math.max(1, stop.lateMin))} late`} />
        )}
      </StopLine>
    );
    if (stop.status !== 'Pending') {
      return (
        <li key={stop.id} className={`${classes.row} ${classes.fixed}`}>
          {line}
        </li>
      );
    }
    return (
      <DraggableStop
        key={stop.id}
        id={stop.id}
        name={stop.order.customerName}
        where={`stop ${index + 1} of ${route.vehicle.name}`}
        place={{ routeId: route.id, index }}
        disabled={isLocked}
        onPress={onPress}
      >
        {line}
      </DraggableStop>
    );
  });
}

const UnfoldedRoute = memo(function UnfoldedRoute(props) {
  const { route, date, clock } = props;
  return (
    <>
      <ol>
        <Stops {...props} />
      </ol>
      <ReturnToDepot route={route}>
        {route.stops.length === 0
          ? 'No stops. Drag one here.'
          : `Leaves ${clock.time(route.departAt, date)}, and is back at ${clock.time(route.returnAt, date)}. The shift ends at ${clock.time(route.shiftEndAt, date)}.`}
      </ReturnToDepot>
    </>
  );
});

const Heading = memo(function Heading({ route, isOpen, setOpen }) {
  const late = route.stops.filter((stop) => stop.late && stop.status === 'Pending').length;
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
        {route.dispatchedAt && <Tag tone="success" icon={paperPlane} label="Sent" />}
        <DriverChooser route={route} />
      </RouteHeader>
      {problems.length > 0 && (
        <Stack gap={4} px="sm" pb={8}>
          {problems.map(({ code, message }) => (
            <Notice key={code} tone="warning" py={4}>
              {message}
            </Notice>
          ))}
        </Stack>
      )}
    </FoldedTarget>
  );
});

export const PlannedRoute = ({ color, isOpen, setOpen, ...props }) => (
  <RouteCard name={props.route.vehicle.name} color={color}>
    <Heading route={props.route} isOpen={isOpen} setOpen={setOpen} />
    {isOpen && <UnfoldedRoute {...props} />}
  </RouteCard>
);

export function IdleVehicle({ vehicle }) {
  const place = { routeId: null, vehicleId: vehicle.id, index: 0 };
  const target = useRouteEnd({
    id: `idle-${vehicle.id}`,
    place,
    where: `${vehicle.name}, which has no stops`,
    look: 'into',
  });
  return (
    <RouteCard name={vehicle.name}>
      <div className={classes.row} {...target}>
        <strong className="clip">{vehicle.name}</strong>
        <span className="muted">Not used. Drag a stop here.</span>
      </div>
    </RouteCard>
  );
}
