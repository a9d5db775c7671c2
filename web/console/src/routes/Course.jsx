// What a driver has said and what lies between the stops, as Plan and Live both show it.
import { cafeOutline, navigate, returnDownForward, swapHorizontal } from 'ionicons/icons';
import { Icon } from '../components/Icon.jsx';
import { Tag } from '../components/Tag.jsx';
import { countOf, formatMinutes } from '../utils/format.js';
import { LateTag } from './RouteParts.jsx';
import classes from './routes.module.css';

export function stopTime(stop, time) {
  const happenedAt = stop.outcomeAt ?? stop.checkInAt;
  if (happenedAt) return time(happenedAt);
  return stop.etaAt ? `ETA ${time(stop.etaAt)}` : time(stop.plannedArrival);
}

export const CourseTags = ({ route, stop }) => (
  <>
    {route.headingStopId === stop.id && <Tag tone="active" icon={navigate} label="Heading here" />}
    {route.putOff?.includes(stop.id) && <Tag tone="neutral" icon={returnDownForward} label="Later" />}
    {stop.late && <LateTag label={`${formatMinutes(stop.lateMin)} late`} />}
  </>
);

const wordsFor = ({ collection }) =>
  collection ? `Collects the parcels of ${countOf(collection.stops, 'stop')} from ${collection.vehicleName}` : 'Break';

/** The rows of the breaks and collections that come before a stop. */
export const Interludes = ({ route, stop, time }) =>
  route.interludes
    ?.filter(({ beforeStopId }) => beforeStopId === stop.id)
    .map((interlude, index) => (
      <li key={index} className={`${classes.row} ${classes.interlude}`}>
        <Icon icon={interlude.collection ? swapHorizontal : cafeOutline} />
        <span className={classes.who}>{wordsFor(interlude)}</span>
        {time(interlude.from)}–{time(interlude.until)}
      </li>
    ));
