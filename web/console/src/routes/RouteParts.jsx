// The parts that Plan and Live both list routes with.
import { Checkbox, Group, Stack, Title } from '@mantine/core';
import { alarmOutline, buildOutline, chevronDown, chevronForward } from 'ionicons/icons';
import { useCallback, useMemo, useState } from 'react';
import { Press } from '../components/Buttons.jsx';
import { Icon } from '../components/Icon.jsx';
import { Tag, UrgentTag } from '../components/Tag.jsx';
import { countOf, formatNumber } from '../utils/format.js';
import classes from './routes.module.css';

/** `attention` comes first, in a column of its own so that it never pushes the list away. */
export const ListAndMap = ({ label, attention, map, children }) => (
  <div className={classes.split}>
    <div className={`${classes.list} ${classes.attention}`} role="group" aria-label="Needs attention" tabIndex={0}>
      {attention}
    </div>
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

export const runningLate = (stops) => stops.filter((stop) => stop.late && stop.state === 'ahead').length;

/** The vehicle's name, which folds and unfolds its stops, with `children` beside it and `summary` below. */
export function RouteHeader({ route, isOpen, setOpen, summary, children }) {
  const late = runningLate(route.stops);
  return (
    <div className={classes.header}>
      <div className={classes.headline}>
        <h2>
          <button type="button" aria-expanded={isOpen} onClick={() => setOpen(route.id, !isOpen)}>
            <span className={classes.swatch}>
              <Icon icon={isOpen ? chevronDown : chevronForward} size={16} />
            </span>
            <span className="clip">{route.vehicle.name}</span>
          </button>
        </h2>
        {late > 0 && <LateTag label={`${late} late`} />}
        {children}
      </div>
      <div className={classes.summary}>{summary}</div>
    </div>
  );
}

/** A row's name, over a line that says more. */
export const Who = ({ name, detail }) => (
  <span className={classes.who}>
    <strong className="clip" title={name}>
      {name}
    </strong>
    <span className="clip" title={detail}>
      {detail}
    </span>
  </span>
);

/** A stop's number, customer and address, then any tags, then a time over the promised window. */
export const StopLine = ({ number, order, time, window, children }) => (
  <>
    {number && <span className={classes.number}>{number}</span>}
    <Who name={order.customerName} detail={order.address} />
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

/** Tick boxes for some of a route's stops. `value` has the ids of those that are ticked. */
export function StopChoice({ noun, stops, value, onChange, error }) {
  const isAll = stops.every(({ id }) => value.includes(id));
  return (
    <Stack gap={8}>
      <Checkbox
        label={<strong>All {countOf(stops.length, noun)}</strong>}
        checked={isAll}
        indeterminate={!isAll && value.length > 0}
        onChange={() => onChange(isAll ? [] : stops.map(({ id }) => id))}
      />
      <Checkbox.Group aria-label="Stops" value={value} onChange={onChange} error={error}>
        <Stack gap={6} mah={170} pl="lg" py={2} style={{ overflowY: 'auto' }}>
          {stops.map(({ id, number, order, pastShift }) => (
            <Checkbox
              key={id}
              value={id}
              label={`${number}. ${order.customerName}${pastShift ? ' (after the shift)' : ''}`}
            />
          ))}
        </Stack>
      </Checkbox.Group>
    </Stack>
  );
}

const MORE = 100;

/** A counted list above the routes, which starts short so that they stay in view. `children` draws one item. */
export function ShortList({ title, items, count = items.length, tone = 'warning', atFirst = 4, action, children }) {
  const [extra, setExtra] = useState(0);
  const shown = atFirst + extra;
  if (items.length === 0) return null;
  return (
    <RouteCard name={title}>
      <Group justify="space-between" wrap="nowrap" px="sm" mih={42} bg={`var(--${tone}-ground)`}>
        <Title order={2} fz="md" c={tone}>
          {title} ({formatNumber(count)})
        </Title>
        {action}
      </Group>
      <ol>{items.slice(0, shown).map(children)}</ol>
      {items.length > shown && (
        <Press variant="subtle" fullWidth radius={0} onClick={() => setExtra(extra + MORE)}>
          Show {Math.min(MORE, items.length - shown)} {shown > 0 && 'more'}
        </Press>
      )}
    </RouteCard>
  );
}

// A day with more stops than this starts with its routes folded.
const STOPS_SHOWN_AT_ONCE = 60;

/** The ids of the routes whose stops are listed, and `setOpen(routeId, isOpen)`. */
export function useOpenRoutes(routes) {
  const [chosen, setChosen] = useState({});
  const startsOpen = routes.reduce((sum, route) => sum + route.stops.length, 0) <= STOPS_SHOWN_AT_ONCE;
  const open = routes.filter((route) => chosen[route.id] ?? startsOpen).map((route) => route.id);
  // The set changes only when its members do, since the map is redrawn for each new one.
  const members = open.join();
  const openIds = useMemo(() => new Set(members ? members.split(',') : []), [members]);
  const setOpen = useCallback((id, isOpen) => setChosen((before) => ({ ...before, [id]: isOpen })), []);
  return [openIds, setOpen];
}
