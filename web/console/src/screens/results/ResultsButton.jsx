import { Group, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { dateRange } from '@route-manager/core/schemas/report';
import { downloadOutline } from 'ionicons/icons';
import { download } from '../../api/download.js';
import { useClock } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { useChosenDate } from '../../utils/chosen-date.js';

function ResultsDialog({ onClose }) {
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
      <Group grow gap="sm" align="start">
        <TextInput {...form.field('from', 'First date')} type="date" data-autofocus />
        <TextInput {...form.field('to', 'Last date')} type="date" />
      </Group>
    </FormDialog>
  );
}

export function ResultsButton() {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Press icon={downloadOutline} onClick={dialog.open}>
        Results
      </Press>
      {isOpen && <ResultsDialog onClose={dialog.close} />}
    </>
  );
}
