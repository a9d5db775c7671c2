import { StatusTag, Tag } from '../../components/Tag.jsx';
import { LateTag, RouteCard, RouteHeader, StopLine } from '../../routes/RouteParts.jsx';
import classes from '../../routes/routes.module.css';
import { flagsOf, PROOF_UPLOADING } from '../stop/flags.js';
import { closedCount, lastHeard, lateCount, stateOf } from './route-state.js';

function timeOf(stop, time) {
  const happenedAt = stop.outcomeAt ?? stop.checkInAt;
  return happenedAt ? time(happenedAt) : stop.etaAt && `ETA ${time(stop.etaAt)}`;
}

export function LiveRoute({ route, color, date, clock, now, isOpen, setOpen, onSelect }) {
  const { stops, vehicle, driver } = route;
  const late = lateCount(stops);
  const summary = [driver?.displayName, `${closedCount(stops)} of ${stops.length} done`, lastHeard(route, now)];
  return (
    <RouteCard name={vehicle.name} color={color}>
      <RouteHeader
        name={vehicle.name}
        isOpen={isOpen}
        onToggle={() => setOpen(route.id, !isOpen)}
        summary={summary.filter(Boolean).join(' · ')}
      >
        {late > 0 && <LateTag label={`${late} late`} />}
        <Tag {...stateOf(route)} />
      </RouteHeader>
      {isOpen && (
        <ol>
          {stops.map((stop, index) => (
            <li key={stop.id}>
              <button type="button" className={classes.row} onClick={() => onSelect(stop.id)}>
                <StopLine
                  number={index + 1}
                  order={stop.order}
                  time={timeOf(stop, (at) => clock.time(at, date))}
                  window={clock.window(stop.order, date)}
                >
                  {flagsOf(stop).map((flag) => (
                    <Tag key={flag.label} {...flag} />
                  ))}
                  {stop.proofUploading && <Tag {...PROOF_UPLOADING} />}
                  {stop.late && <LateTag />}
                  <StatusTag status={stop.status} />
                </StopLine>
              </button>
            </li>
          ))}
        </ol>
      )}
    </RouteCard>
  );
}
