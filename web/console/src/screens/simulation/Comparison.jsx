import { Stack, Table, Text, VisuallyHidden } from '@mantine/core';
import { Notice } from '../../components/Notice.jsx';
import { Heading } from '../../components/Screen.jsx';
import classes from '../../routes/routes.module.css';
import { ShortList } from '../../routes/ShortList.jsx';
import { TOTALS } from '../plan/totals.js';

function difference(amount, format) {
  const size = format(Math.abs(amount));
  if (size === format(0)) return 'Same';
  return `${amount > 0 ? '+' : '−'}${size}`;
}

/** The simulation's totals beside those of the plan that it was copied from. */
export function Comparison({ plan: { totals, simulation, routes, unassigned } }) {
  const isOptimized = routes.length > 0 || unassigned.some(({ reason }) => reason !== 'not_planned');
  return (
    <Stack gap="xs" className="card" p="md" pt="xs">
      <Heading title="Totals" />
      <Table
        aria-label="Totals"
        ta="end"
        verticalSpacing={8}
        horizontalSpacing={6}
        borderColor="var(--hairline)"
        style={{ whiteSpace: 'nowrap' }}
      >
        <Table.Thead c="dimmed" fz="xs">
          <Table.Tr>
            <Table.Th>
              <VisuallyHidden>Total</VisuallyHidden>
            </Table.Th>
            {['Plan', 'Simulation', 'Difference'].map((title) => (
              <Table.Th key={title} ta="end">
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {TOTALS.map(({ key, label, format }) => (
            <Table.Tr key={key}>
              <Table.Th scope="row" fw={400}>
                {label}
              </Table.Th>
              <Table.Td>{format(simulation.baseline[key] ?? 0)}</Table.Td>
              <Table.Td fw={600}>{isOptimized ? format(totals[key]) : '–'}</Table.Td>
              <Table.Td c="dimmed">
                {isOptimized ? difference(totals[key] - (simulation.baseline[key] ?? 0), format) : '–'}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {!isOptimized && <Notice>Press Optimize to see this simulation’s totals.</Notice>}
      <Text size="xs" c="dimmed">
        Optimize plans both sides alike, from the start of the day. A simulation is never dispatched.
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
