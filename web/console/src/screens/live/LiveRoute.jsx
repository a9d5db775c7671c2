import { resultsOf } from '@route-manager/core/results';
import { isOut } from '@route-manager/core/standing';
import { isClosed } from '@route-manager/core/stop-state';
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
import { Fragment } from 'react';
import { StatusTag, Tag } from '../../components/Tag.jsx';
import { CourseTags, Interludes, stopTime } from '../../routes/Course.jsx';
import { LateTag, OFF_ROAD, RouteCard, RouteHeader, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { runningLate } from '../../routes/running-order.js';
import { formatMinutes } from '../../utils/format.js';
import { flagsOf, PROOF_UPLOADING } from '../stop/flags.js';

function routeTag(route, time) {
  if (route.offRoad) return OFF_ROAD;
  if (route.finishedAt) return { tone: 'success', icon: checkmarkCircle, label: 'Finished' };
  if (route.phase === 'over' && route.upcoming.length > 0)
    return { tone: 'warning', icon: timeOutline, label: 'Unfinished' };
  if (route.phase === 'on_break')
    return { tone: 'neutral', icon: cafeOutline, label: `Break until ${time(route.breakUntil)}` };
  if (!isOut(route)) return { tone: 'neutral', icon: timeOutline, label: 'Not started' };
  if (route.paused) return { tone: 'warning', icon: pause, label: 'Tracking paused' };
  if (route.stale) return { tone: 'warning', icon: cloudOfflineOutline, label: 'Position stale' };
  return { tone: 'active', icon: navigate, label: 'On the road' };
}

function lastHeard({ lastHeardAt }, now) {
  if (!lastHeardAt) return 'phone not heard from yet';
  const minutes = Math.floor((now - Date.parse(lastHeardAt)) / MINUTE);
  return minutes < 1 ? 'last heard just now' : `last heard ${formatMinutes(minutes)} ago`;
}

const closedCount = (stops) => stops.filter(isClosed).length;

/** "6 h 12 min worked · 95% on time" for a route of Live that is finished or whose day is over, and otherwise null. */
function resultWords(route) {
  const results = (route.finishedAt || route.phase === 'over') && resultsOf(route);
  if (!results) return null;
  const { minutes, delivered, onTime } = results;
  // Rounded down, so that 100% means every one.
  const share = delivered > 0 ? `${Math.floor((100 * onTime) / delivered)}% on time` : 'none delivered';
  return `${formatMinutes(minutes)} worked · ${share}`;
}

export function LiveRoute({ route, color, date, clock, now, isOpen, setOpen, onSelect }) {
  const { stops, vehicle, driver } = route;
  const late = runningLate(stops);
  const time = (at) => clock.time(at, date);
  const summary = [
    driver?.displayName,
    `${closedCount(stops)} of ${stops.length} done`,
    resultWords(route) ?? lastHeard(route, now),
  ];
  return (
    <RouteCard name={vehicle.name} color={color}>
      <RouteHeader
        name={vehicle.name}
        isOpen={isOpen}
        onToggle={() => setOpen(route.id, !isOpen)}
        summary={summary.filter(Boolean).join(' · ')}
      >
        {late > 0 && <LateTag label={`${late} late`} />}
        <Tag {...routeTag(route, time)} />
      </RouteHeader>
      {route.phoneBehind && (route.phase !== 'over' || date === clock.today()) && (
        <div className={classes.below}>
          <Tag tone="warning" icon={phonePortraitOutline} label="The latest change is not on the phone yet" />
        </div>
      )}
      {isOpen && (
        <ol>
          {stops.map((stop) => (
            <Fragment key={stop.id}>
              <Interludes route={route} stop={stop} time={time} />
              <li>
                <button type="button" className={classes.row} onClick={() => onSelect(stop.id)}>
                  <StopLine
                    number={stop.number}
                    order={stop.order}
                    time={stopTime(stop, time)}
                    window={clock.window(stop.order, date)}
                  >
                    {flagsOf(stop)
                      .filter(({ name }) => name !== 'missed')
                      .map((flag) => (
                        <Tag key={flag.name} {...flag} />
                      ))}
                    {stop.proofUploading && <Tag {...PROOF_UPLOADING} />}
                    <CourseTags route={route} stop={stop} />
                    <StatusTag status={stop.status} />
                  </StopLine>
                </button>
              </li>
            </Fragment>
          ))}
        </ol>
      )}
    </RouteCard>
  );
}
