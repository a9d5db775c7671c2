import { Stack, Table, Text } from '@mantine/core';
import { statsChartOutline } from 'ionicons/icons';
import { useGet } from '../../api/queries.js';
import { Dialog } from '../../components/Dialog.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { countOf, formatNumber } from '../../utils/format.js';

const minutes = (value) => `${value.toFixed(1)} min`;
const MEASURES = [
  { title: 'Average miss', key: 'errorMin', format: minutes },
  { title: 'Without learning', key: 'formulaErrorMin', format: minutes },
  { title: 'Inside the range', key: 'coverage', format: (share) => `${Math.round(100 * share)}%` },
  { title: 'Range width', key: 'rangeMin', format: minutes },
  { title: 'ETAs', key: 'forecasts', format: formatNumber },
];

export function AccuracyPanel({ onClose }) {
  return (
    <Dialog title="ETA accuracy" size={760} onClose={onClose}>
      <Loaded query={useGet('/eta/accuracy')} what="the figures">
        {(accuracy) =>
          accuracy.forecasts > 0 ? (
            <Measures accuracy={accuracy} />
          ) : (
            <Empty
              icon={statsChartOutline}
              title="Nothing to measure yet"
              text="Accuracy appears the day after your first finished routes."
            />
          )
        }
      </Loaded>
    </Dialog>
  );
}

function Measures({ accuracy }) {
  const rows = [{ ...accuracy, stopsAhead: 'All' }, ...accuracy.bands.filter((band) => band.forecasts > 0)];
  return (
    <Stack gap="sm">
      <Text>
        How close the ETAs that customers were given came to the real arrival, over {countOf(accuracy.routes, 'route')}{' '}
        in the last {accuracy.days} days. Their range aims to hold 80% of arrivals.
      </Text>
      <Table aria-label="ETA accuracy" ta="end" horizontalSpacing={6} borderColor="var(--hairline)">
        <Table.Thead c="dimmed" fz="xs">
          <Table.Tr>
            <Table.Th>Stops ahead</Table.Th>
            {MEASURES.map(({ title }) => (
              <Table.Th key={title} ta="end">
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.stopsAhead}>
              <Table.Th scope="row">{row.stopsAhead}</Table.Th>
              {MEASURES.map(({ key, format }) => (
                <Table.Td key={key}>{format(row[key])}</Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Stack>
  );
}
