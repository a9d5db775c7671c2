import { Text } from '@mantine/core';
import { statsChartOutline } from 'ionicons/icons';
import { useGet } from '../../api/queries.js';
import { Dialog } from '../../components/Dialog.jsx';
import { FigureTable } from '../../components/Figures.jsx';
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
        {(accuracy) => <Measures accuracy={accuracy} />}
      </Loaded>
    </Dialog>
  );
}

function Measures({ accuracy }) {
  if (accuracy.forecasts === 0) {
    const text = 'Accuracy appears the day after your first finished routes.';
    return <Empty icon={statsChartOutline} title="Nothing to measure yet" text={text} />;
  }
  const rows = [{ ...accuracy, stopsAhead: 'All' }, ...accuracy.bands.filter((band) => band.forecasts > 0)];
  return (
    <>
      <Text>
        How close the ETAs that customers were given came to the real arrival, over {countOf(accuracy.routes, 'route')}{' '}
        in the last {accuracy.days} days. Their range aims to hold 80% of arrivals.
      </Text>
      <FigureTable
        label="ETA accuracy"
        titles={['Stops ahead', ...MEASURES.map(({ title }) => title)]}
        rows={rows.map((row) => [row.stopsAhead, ...MEASURES.map(({ key, format }) => format(row[key]))])}
      />
    </>
  );
}
