import { Stack, Text, VisuallyHidden } from '@mantine/core';
import { FigureTable } from '../../components/Figures.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Heading } from '../../components/Screen.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList } from '../../routes/RouteParts.jsx';
import { TOTALS } from '../plan/Summary.jsx';

const TITLES = [<VisuallyHidden>Total</VisuallyHidden>, 'Plan', 'Replanned', 'Simulation', 'Difference'];

function difference(amount, format) {
  const size = format(Math.abs(amount));
  if (size === format(0)) return 'Same';
  return `${amount > 0 ? '+' : '−'}${size}`;
}

/** The simulation's totals beside those of the plan that it was copied from. */
export function Comparison({ plan: { totals, simulation, routes, unassigned } }) {
  const isOptimized = routes.length > 0 || unassigned.some(({ reason }) => reason !== 'not_planned');
  const rows = TOTALS.map(({ key, label, format }) => {
    const before = simulation.baseline[key] ?? 0;
    const plan = [label, format(simulation.live[key] ?? 0)];
    if (!isOptimized) return [...plan, '–', '–', '–'];
    return [...plan, format(before), <strong>{format(totals[key])}</strong>, difference(totals[key] - before, format)];
  });
  return (
    <Stack gap="xs" className="card" p="md" pt="xs" style={{ overflowX: 'auto' }}>
      <Heading title="Totals" />
      <FigureTable label="Totals" titles={TITLES} rows={rows} verticalSpacing={8} style={{ whiteSpace: 'nowrap' }} />
      {!isOptimized && <Notice>Press Optimize to see this simulation’s totals.</Notice>}
      <Text size="xs" c="dimmed">
        Replanned is the same day without your changes, planned alike from its start. The difference is from that.
      </Text>
      <ShortList title="Left out" items={isOptimized ? unassigned : []}>
        {({ order, message }) => (
          <li key={order.id} className={classes.row}>
            <span className={classes.who}>
              <strong className="clip">{order.customerName}</strong>
              <span>{message}</span>
            </span>
          </li>
        )}
      </ShortList>
    </Stack>
  );
}
