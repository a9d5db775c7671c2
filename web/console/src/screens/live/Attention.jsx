import { Press } from '../../components/Buttons.jsx';
import { Tag } from '../../components/Tag.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList } from '../../routes/ShortList.jsx';
import { flagsOf } from '../stop/flags.js';
import { ReopenButton } from '../stop/ReopenButton.jsx';

/** Every flagged stop of the day. Mistaken check-ins come first, since a customer waits on each. */
export function Attention({ routes, onSelect }) {
  const flagged = routes
    .flatMap((route) => route.stops.map((stop) => ({ route, stop, flags: flagsOf(stop) })))
    .filter(({ flags }) => flags.length > 0)
    .sort((a, b) => b.stop.mistake - a.stop.mistake);
  return (
    <ShortList title="Needs attention" items={flagged}>
      {({ route, stop, flags }) => (
        <li key={stop.id} className={classes.row}>
          <span className={classes.who}>
            <strong className="clip">{stop.order.customerName}</strong>
            <span className="clip">{route.vehicle.name}</span>
          </span>
          <span className={classes.tags}>
            {flags.map((flag) => (
              <Tag key={flag.label} {...flag} />
            ))}
          </span>
          {stop.mistake ? (
            <ReopenButton stop={stop} />
          ) : (
            <Press
              size="xs"
              flex="none"
              aria-label={`Review ${stop.order.customerName}`}
              onClick={() => onSelect(stop.id)}
            >
              Review
            </Press>
          )}
        </li>
      )}
    </ShortList>
  );
}
