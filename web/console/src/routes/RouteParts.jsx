// The parts that Plan and Live both list routes with.
import { alarmOutline, buildOutline, chevronDown, chevronForward } from 'ionicons/icons';
import { Icon } from '../components/Icon.jsx';
import { Tag, UrgentTag } from '../components/Tag.jsx';
import classes from './routes.module.css';

export const ListAndMap = ({ label, map, children }) => (
  <div className={classes.split}>
    <div className={classes.list} role="group" aria-label={label} tabIndex={0}>
      {children}
    </div>
    {map}
  </div>
);

export const RouteCard = ({ name, color, children }) => (
  <section className={`card ${classes.route}`} aria-label={name} style={{ '--route': color }}>
    {children}
  </section>
);

/** The vehicle's name, which folds and unfolds its stops, with `children` beside it and `summary` below. */
export const RouteHeader = ({ name, isOpen, onToggle, summary, children, ...props }) => (
  <div className={classes.header} {...props}>
    <div className={classes.headline}>
      <h2>
        <button type="button" aria-expanded={isOpen} onClick={onToggle}>
          <span className={classes.swatch}>
            <Icon icon={isOpen ? chevronDown : chevronForward} size={16} />
          </span>
          <span className="clip">{name}</span>
        </button>
      </h2>
      {children}
    </div>
    <div className={classes.summary}>{summary}</div>
  </div>
);

/** A stop's number, customer and address, then any tags, then a time over the promised window. */
export const StopLine = ({ number, order, time, window, children }) => (
  <>
    {number && <span className={classes.number}>{number}</span>}
    <span className={classes.who}>
      <strong className="clip" title={order.customerName}>
        {order.customerName}
      </strong>
      <span className="clip" title={order.address}>
        {order.address}
      </span>
    </span>
    <span className={classes.tags}>
      {order.urgent && <UrgentTag />}
      {children}
    </span>
    <span className={classes.when}>
      <strong>{time}</strong>
      <span>{window}</span>
    </span>
  </>
);

export const LateTag = ({ label = 'Late' }) => <Tag tone="error" icon={alarmOutline} label={label} />;

export const OFF_ROAD = { tone: 'warning', icon: buildOutline, label: 'Off the road' };
