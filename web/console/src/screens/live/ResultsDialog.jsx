import { Text, TextInput } from '@mantine/core';
import { dateRange } from '@route-manager/core/schemas/report';
import { download } from '../../api/http.js';
import { useClock, useGet } from '../../api/queries.js';
import { Loaded } from '../../components/States.jsx';
import { FieldRow, FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { useChosenDate } from '../../utils/chosen-date.js';
import { countOf, formatMinutes } from '../../utils/format.js';

function accuracyWords({ days, promises, promisesKept, forecasts, errorMin }) {
  if (forecasts === 0) return 'How well promises were kept shows here the day after your first finished routes.';
  const etas = `ETAs were ${formatMinutes(errorMin)} out on average.`;
  if (promises === 0) return `In the last ${days} days, ${etas}`;
  const share = Math.floor((100 * promisesKept) / promises);
  return `In the last ${days} days, drivers kept ${share}% of ${countOf(promises, 'promise')} made at dispatch. ${etas}`;
}

export function ResultsDialog({ onClose }) {
  const { zone } = useClock();
  const [date] = useChosenDate();
  const form = useRuleForm({
    initialValues: { from: date, to: date },
    rule: dateRange,
    save: (dates) => download(`stops-${dates.from}-to-${dates.to}.csv`, '/reports/stops.csv', dates),
    onSaved: onClose,
    guarded: false,
  });
  return (
    <FormDialog form={form} title="Results" submitLabel="Download" onClose={onClose}>
      <Loaded query={useGet('/eta/accuracy')} what="the promises kept">
        {(accuracy) => <Text>{accuracyWords(accuracy)}</Text>}
      </Loaded>
      <Text c="dimmed">
        Download a CSV file with a row for each stop: its outcome, window, real times, driver and van. Times are in{' '}
        {zone}.
      </Text>
      <FieldRow>
        <TextInput {...form.field('from', 'First date')} type="date" data-autofocus />
        <TextInput {...form.field('to', 'Last date')} type="date" />
      </FieldRow>
    </FormDialog>
  );
}
