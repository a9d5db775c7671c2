// How a route is going, as Plan and Live both show it: its stops in running order, and what lies between them.
import { Anchor } from '@mantine/core';
import { callUrl } from '@route-manager/core/call-url';
import { cafeOutline, navigate, personOutline, returnDownForward, swapHorizontal } from 'ionicons/icons';
import { Fragment } from 'react';
import { useUsers } from '../api/queries.js';
import { Icon } from '../components/Icon.jsx';
import { Tag } from '../components/Tag.jsx';
import { countOf, formatMinutes, joined } from '../utils/format.js';
import { LateTag, StopLine } from './RouteParts.jsx';
import classes from './routes.module.css';

function stopTime(stop, time) {
  const happenedAt = stop.outcomeAt ?? stop.checkInAt;
  if (happenedAt) return time(happenedAt);
  return stop.etaAt ? `ETA ${time(stop.etaAt)}` : time(stop.plannedArrival);
}

const useUser = (id) => useUsers().data?.find((user) => user.id === id);
export const useUserName = (id) => useUser(id)?.displayName ?? 'another driver';

/** A driver's name, as a link that dials them where they have a number. */
export function CallDriver({ id }) {
  const { phone, displayName } = useUser(id) ?? {};
  if (!callUrl(phone)) return joined([displayName, phone]);
  return (
    <Anchor href={callUrl(phone)} size="xs" underline="always" className="clip">
      {displayName}, {phone}
    </Anchor>
  );
}

const OtherDriver = ({ id }) => <Tag tone="neutral" icon={personOutline} label={`By ${useUserName(id)}`} />;

/** A stop's line on its route. `children` are the screen's own tags. */
export const CourseStop = ({ route, stop, number = stop.number, clock, date, children }) => (
  <StopLine
    number={number}
    order={stop.order}
    time={stopTime(stop, (at) => clock.time(at, date))}
    window={clock.window(stop.order, date)}
  >
    {route.headingStopId === stop.id && <Tag tone="active" icon={navigate} label="Heading here" />}
    {route.putOff?.includes(stop.id) && <Tag tone="neutral" icon={returnDownForward} label="Later" />}
    {stop.late && <LateTag label={`${formatMinutes(stop.lateMin)} late`} />}
    {stop.driverId && stop.driverId !== route.driverId && <OtherDriver id={stop.driverId} />}
    {stop.recordedBy && <Tag tone="neutral" icon={personOutline} label="By the office" />}
    {children}
  </StopLine>
);

const wordsFor = ({ collection }) =>
  collection ? `Collects the parcels of ${countOf(collection.stops, 'stop')} from ${collection.vehicleName}` : 'Break';

/** A route's stops, each drawn by `row(stop, index)`, with the breaks and collections between them. */
export function CourseList({ route: { stops, interludes = [] }, clock, date, row }) {
  const interlude = (each, index) => (
    <li key={index} className={`${classes.row} ${classes.interlude}`}>
      <Icon icon={each.collection ? swapHorizontal : cafeOutline} />
      <span className={classes.who}>{wordsFor(each)}</span>
      {clock.time(each.from, date)}–{clock.time(each.until, date)}
    </li>
  );
  return (
    <ol>
      {stops.map((stop, index) => (
        <Fragment key={stop.id}>
          {interludes.filter(({ beforeStopId }) => beforeStopId === stop.id).map(interlude)}
          {row(stop, index)}
        </Fragment>
      ))}
    </ol>
  );
}
