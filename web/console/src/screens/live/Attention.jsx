// What needs a planner on Live: vans first, then the flags that nobody has seen, a few lines for each kind.
import { Anchor } from '@mantine/core';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { CallDriver } from '../../routes/Course.jsx';
import { stopsLeft } from '../../routes/running.js';
import classes from '../../routes/routes.module.css';
import { ShortList, Who } from '../../routes/RouteParts.jsx';
import { countOf, formatMinutes, joined } from '../../utils/format.js';
import { FLAGS } from '../stop/flags.js';
import { ReopenButton, SeenButton } from '../stop/StopButtons.jsx';

// A customer is waiting on each of these, so they are listed. Other kinds start as a count.
const TO_REOPEN = ['mistake', 'missed'];

function troubleOf({ offRoad, silentMin, hasLeft, stops }) {
  const left = stopsLeft(stops);
  if (offRoad) return left > 0 && `off the road. Hand over its ${countOf(left, 'stop')} on Plan`;
  return silentMin !== null && `no news for ${formatMinutes(silentMin)}${hasLeft ? '' : ', and it is due out'}`;
}

const vanRow = (route) => (
  <li key={route.id} className={classes.row}>
    <span className={classes.who}>
      <strong>{`${route.vehicle.name}: ${troubleOf(route)}`}</strong>
      <CallDriver id={route.driverId} />
    </span>
  </li>
);

function Flagged({ name, stops, onSelect }) {
  const { label, tone } = FLAGS[name];
  const canReopen = TO_REOPEN.includes(name);
  const row = (stop) => (
    <li key={stop.id} className={classes.row}>
      <Anchor component="button" inherit flex={1} miw={0} ta="start" onClick={() => onSelect(stop.id)}>
        <Who name={stop.order.customerName} detail={stop.detail} />
      </Anchor>
      {canReopen && <ReopenButton stop={stop} />}
      <SeenButton flag={name} stops={[stop]} />
    </li>
  );
  const seeAll = stops.length > 1 && <SeenButton flag={name} stops={stops} variant="white" />;
  return (
    <ShortList title={label} tone={tone} items={stops} atFirst={canReopen || !seeAll ? 2 : 0} action={seeAll}>
      {row}
    </ShortList>
  );
}

/** `children` follow the vans. */
export function Attention({ routes, workedAfterDay, onSelect, children }) {
  const stops = routes.flatMap(({ stops, vehicle }) =>
    stops.map((stop) => {
      const reason = stop.result === 'missed' && RESCHEDULE_REASONS[stop.rescheduleReason];
      return { ...stop, detail: joined([vehicle.name, reason]) };
    }),
  );
  const flagged = (name) =>
    name === 'after_day'
      ? workedAfterDay.map((stop) => ({ ...stop, detail: stop.order.address }))
      : stops.filter(({ attention }) => attention.some((flag) => flag.name === name && !flag.seen));
  return (
    <>
      <ShortList title="Vans to check" tone="error" items={routes.filter(troubleOf)}>
        {vanRow}
      </ShortList>
      {children}
      {Object.keys(FLAGS).map((name) => (
        <Flagged key={name} name={name} stops={flagged(name)} onSelect={onSelect} />
      ))}
    </>
  );
}
