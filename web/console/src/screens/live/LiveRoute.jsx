import { isOut } from '@route-manager/core/standing';
import { MINUTE } from '@route-manager/core/time';
import {
  cafeOutline,
  checkmarkCircle,
  cloudOfflineOutline,
  navigate,
  pause,
  phonePortraitOutline,
  timeOutline,
} from 'ionicons/icons';
import { useClock } from '../../api/queries.js';
import { StateTag, Tag } from '../../components/Tag.jsx';
import { CallDriver, CourseList, CourseStop, useUserName } from '../../routes/Course.jsx';
import { hoursOf, withResult } from '../../routes/running.js';
import { OFF_ROAD, RouteCard, RouteHeader } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { formatMinutes, joined } from '../../utils/format.js';
import { flagsOf, PROOF_UPLOADING } from '../stop/flags.js';

function routeTag(route, time) {
  if (route.offRoad) return OFF_ROAD;
  if (route.finishedAt) return { tone: 'success', icon: checkmarkCircle, label: 'Finished' };
  if (route.phase === 'over') return { tone: 'warning', icon: timeOutline, label: 'Unfinished' };
  if (route.phase === 'on_break')
    return { tone: 'neutral', icon: cafeOutline, label: `Break until ${time(route.breakUntil)}` };
  if (!isOut(route) || !route.hasLeft) return { tone: 'neutral', icon: timeOutline, label: 'Not started' };
  if (route.paused) return { tone: 'warning', icon: pause, label: 'Tracking paused' };
  if (route.stale) return { tone: 'warning', icon: cloudOfflineOutline, label: 'Position stale' };
  return { tone: 'active', icon: navigate, label: 'On the road' };
}

function lastHeard({ lastHeardAt }, now) {
  if (!lastHeardAt) return 'not heard from yet';
  const minutes = Math.floor((now - Date.parse(lastHeardAt)) / MINUTE);
  return minutes < 1 ? 'heard just now' : `heard ${formatMinutes(minutes)} ago`;
}

/** "6 h 12 min worked · 95% on time" */
function resultWords({ minutes, delivered, onTime }) {
  // Rounded down, so that 100% means every one.
  const share = delivered > 0 ? `${Math.floor((100 * onTime) / delivered)}% on time` : 'none delivered';
  return `${formatMinutes(minutes)} worked · ${share}`;
}

const FormerDriver = ({ result }) => (
  <div>
    Before: {useUserName(result.driverId)} · {resultWords(result)}
  </div>
);

function Summary({ route, time, now }) {
  const { stops, results } = route;
  const own = results.find(({ driverId }) => driverId === route.driverId);
  const parts = [
    `${withResult(stops, 'delivered', 'missed').length} of ${stops.length} done`,
    own && (route.finishedAt || route.phase === 'over') ? resultWords(own) : lastHeard(route, now),
    hoursOf(route, time),
  ];
  return (
    <>
      {joined(parts)}
      {results.map((result) => result !== own && <FormerDriver key={result.driverId} result={result} />)}
    </>
  );
}

// The state's own tag says these.
const isBesideState = ({ name }) => name !== 'missed' && name !== 'mistake';

export function LiveRoute({ route, color, date, now, isOpen, setOpen, onSelect }) {
  const clock = useClock();
  const time = (at) => clock.time(at, date);
  const row = (stop) => (
    <li>
      <button type="button" className={classes.row} onClick={() => onSelect(stop.id)}>
        <CourseStop route={route} stop={stop} clock={clock} date={date}>
          {flagsOf(stop).map((flag) => isBesideState(flag) && <Tag key={flag.name} {...flag} />)}
          {stop.proofUploading && <Tag {...PROOF_UPLOADING} />}
          <StateTag state={stop.result} />
        </CourseStop>
      </button>
    </li>
  );
  return (
    <RouteCard name={route.vehicle.name} color={color}>
      <RouteHeader
        route={route}
        isOpen={isOpen}
        setOpen={setOpen}
        summary={<Summary route={route} time={time} now={now} />}
      >
        <CallDriver id={route.driverId} />
        <Tag {...routeTag(route, time)} />
      </RouteHeader>
      {route.phoneBehind && (route.phase !== 'over' || date === clock.today()) && (
        <div className={classes.below}>
          <Tag tone="warning" icon={phonePortraitOutline} label="The latest change is not on the phone yet" />
        </div>
      )}
      {isOpen && <CourseList route={route} clock={clock} date={date} row={row} />}
    </RouteCard>
  );
}
