import { Text, TextInput } from '@mantine/core';
import { dateRange } from '@route-manager/core/schemas/report';
import { download } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { FieldRow, FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { useChosenDate } from '../../utils/chosen-date.js';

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
    <FormDialog form={form} title="Download results" submitLabel="Download" onClose={onClose}>
      <Text c="dimmed">
        A CSV file with a row for each stop: its outcome, window, real times, driver and van. Times are in {zone}.
      </Text>
      <FieldRow>
        <TextInput {...form.field('from', 'First date')} type="date" data-autofocus />
        <TextInput {...form.field('to', 'Last date')} type="date" />
      </FieldRow>
    </FormDialog>
  );
}
