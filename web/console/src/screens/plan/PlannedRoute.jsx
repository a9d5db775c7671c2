import { Stack } from '@mantine/core';
import { moonOutline, paperPlane, printOutline } from 'ionicons/icons';
import { memo } from 'react';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { StateTag, Tag } from '../../components/Tag.jsx';
import { CourseList, CourseStop } from '../../routes/Course.jsx';
import { hoursOf } from '../../routes/running.js';
import { OFF_ROAD, RouteCard, RouteHeader, Who } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { capitalize, countOf, formatKm, formatMinutes, formatNumber } from '../../utils/format.js';
import { DraggableStop, RouteEnd } from './Dragging.jsx';
import { DriverChooser, IdleDriverChooser } from './DriverChooser.jsx';
import { idleRoute } from './moves.js';

const UnfoldedRoute = memo(function UnfoldedRoute({ route, date, clock, isLocked, onPress }) {
  const row = (stop, index) => {
    // A draft's stops are renumbered as soon as one is dropped, before the server has answered.
    const number = route.dispatchedAt ? stop.number : index + 1;
    const line = (
      <CourseStop route={route} stop={stop} number={number} clock={clock} date={date}>
        {stop.pastShift && <Tag tone="warning" icon={moonOutline} label="After the shift" />}
        {stop.result !== 'ahead' && <StateTag state={stop.result} />}
      </CourseStop>
    );
    if (stop.state !== 'ahead') return <li className={`${classes.row} ${classes.fixed}`}>{line}</li>;
    return (
      <DraggableStop
        id={stop.id}
        name={stop.order.customerName}
        where={`stop ${number} of ${route.vehicle.name}`}
        position={{ routeId: route.id, index }}
        disabled={isLocked}
        onPress={onPress}
      >
        {line}
      </DraggableStop>
    );
  };
  return (
    <>
      <CourseList route={route} clock={clock} date={date} row={row} />
      <RouteEnd route={route} look="before" className={`${classes.row} ${classes.depot}`}>
        {route.stops.length === 0
          ? 'No stops. Drag one here.'
          : `The shift ends at ${clock.time(route.shiftEndAt, date)}.`}
      </RouteEnd>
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

const Heading = memo(function Heading({ route, date, clock, isOpen, setOpen, onChange, onPrint }) {
  const hours = capitalize(hoursOf(route, (at) => clock.time(at, date)));
  const problems = route.problems.filter((problem) => problem.blocking);
  const summary = [
    countOf(route.stops.length, 'stop'),
    formatKm(route.distanceKm),
    formatMinutes(route.durationMin),
    `load ${formatNumber(route.load)} of ${formatNumber(route.vehicle.capacity)}`,
  ];
  return (
    <RouteEnd route={route} look="into" disabled={isOpen}>
      <RouteHeader route={route} isOpen={isOpen} setOpen={setOpen} summary={`${summary.join(' · ')}\n${hours}`}>
        {route.vehicle.offRoad ? (
          <Tag {...OFF_ROAD} />
        ) : (
          route.dispatchedAt && <Tag tone="success" icon={paperPlane} label="Sent" />
        )}
        <DriverChooser route={route} />
        <ChangeButton vehicle={route.vehicle} onChange={onChange} />
        <IconPress icon={printOutline} label={`Print ${route.vehicle.name}`} onClick={() => onPrint(route.id)} />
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
    </RouteEnd>
  );
});

export const PlannedRoute = ({ color, isLocked, onPress, ...props }) => (
  <RouteCard name={props.route.vehicle.name} color={color}>
    <Heading {...props} />
    {props.isOpen && <UnfoldedRoute {...props} isLocked={isLocked} onPress={onPress} />}
  </RouteCard>
);

export const IdleVehicle = ({ plan, vehicle, onChange }) => (
  <RouteCard name={vehicle.name}>
    <RouteEnd route={idleRoute(vehicle)} look="into" className={classes.row}>
      <Who
        name={vehicle.name}
        detail={!vehicle.offRoad && plan.routes.length > 0 ? 'Not used. Drag a stop here.' : ''}
      />
      {vehicle.offRoad ? <Tag {...OFF_ROAD} /> : <IdleDriverChooser planId={plan.id} vehicle={vehicle} />}
      <ChangeButton vehicle={vehicle} onChange={onChange} />
    </RouteEnd>
  </RouteCard>
);
