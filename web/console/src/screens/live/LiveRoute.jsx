import { phonePortraitOutline } from 'ionicons/icons';
import { Fragment } from 'react';
import { StatusTag, Tag } from '../../components/Tag.jsx';
import { CourseTags, Interludes, stopTime } from '../../routes/Course.jsx';
import { LateTag, RouteCard, RouteHeader, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { runningLate } from '../../routes/running-order.js';
import { resultWords } from '../results/result-words.js';
import { flagsOf, PROOF_UPLOADING } from '../stop/flags.js';
import { closedCount, lastHeard, stateOf } from './route-state.js';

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
        <Tag {...stateOf(route, time)} />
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
