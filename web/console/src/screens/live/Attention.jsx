import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { Press } from '../../components/Buttons.jsx';
import { Tag } from '../../components/Tag.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList, Who } from '../../routes/RouteParts.jsx';
import { flagsOf } from '../stop/flags.js';
import { ReopenButton, SeenButton } from '../stop/StopButtons.jsx';

const labelOf = (flag, stop) => (flag.name === 'missed' ? RESCHEDULE_REASONS[stop.rescheduleReason] : flag.label);

/** Every stop of the day with a flag that is not yet seen. Mistaken check-ins come first, since a customer waits on each. */
export function Attention({ routes, onSelect }) {
  const flagged = routes
    .flatMap((route) => route.stops.map((stop) => ({ route, stop, flags: flagsOf(stop).filter(({ seen }) => !seen) })))
    .filter(({ flags }) => flags.length > 0)
    .sort((a, b) => (b.stop.state === 'owed') - (a.stop.state === 'owed'));
  return (
    <ShortList title="Needs attention" items={flagged}>
      {({ route, stop, flags }) => (
        <li key={stop.id}>
          <div className={classes.row}>
            <Who name={stop.order.customerName} detail={route.vehicle.name} />
            {flags.some(({ name }) => name === 'mistake' || name === 'missed') && <ReopenButton stop={stop} />}
            <Press
              size="xs"
              flex="none"
              aria-label={`Review ${stop.order.customerName}`}
              onClick={() => onSelect(stop.id)}
            >
              Review
            </Press>
            <SeenButton stop={stop} flags={flags} />
          </div>
          <div className={classes.below}>
            {flags.map((flag) => (
              <Tag key={flag.name} {...flag} label={labelOf(flag, stop)} />
            ))}
          </div>
        </li>
      )}
    </ShortList>
  );
}
