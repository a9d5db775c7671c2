// The office's own record of an outcome, for one stop or for several of its route, as when a driver's phone has died.
import { NativeSelect, Text, Textarea, TextInput } from '@mantine/core';
import { OFFICE_REASONS, officeOutcomeInput } from '@route-manager/core/schemas/outcome';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { FieldRow, FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { StopChoice } from '../../routes/RouteParts.jsx';
import { reportBatch } from '../orders/ChosenOrders.jsx';

const REASONS = OFFICE_REASONS.map((value) => ({ value, label: RESCHEDULE_REASONS[value] }));

export function OutcomeDialog({ stop, onClose }) {
  const clock = useClock();
  // A stop leaves the list when its driver's outcome arrives, even while it is ticked.
  const ticked = ({ stopIds }) => stopIds.filter((id) => stop.recordable.some((open) => open.id === id));
  const form = useRuleForm({
    initialValues: {
      stopIds: [stop.id],
      status: 'Completed',
      reason: 'other',
      note: '',
      // An earlier day's delivery was not made now, so its time has to be typed.
      at: clock.dateOf(stop.plannedArrival) < clock.today() ? '' : clock.toInput(toIso(Date.now())),
    },
    rule: officeOutcomeInput,
    // A time that wasn't touched is the server's own now, whatever this computer's clock says.
    toBody: (values) => ({ ...values, at: form.isDirty('at') ? (clock.fromInput(values.at) ?? values.at) : null }),
    check: (values) => ({
      ...(ticked(values).length === 0 && { stopIds: 'Tick at least one stop.' }),
      ...(!clock.fromInput(values.at) && { at: `must be a date and time in ${clock.zone}` }),
    }),
    async save(outcome, values) {
      const stopIds = ticked(values);
      // The first goes alone, so that a time that is refused shows at its field before any stop has changed.
      await api.post(`/stops/${stopIds[0]}/outcome`, outcome);
      const nameOf = (id) => stop.recordable.find((other) => other.id === id)?.order.customerName;
      const reply = await api.post('/stops/outcomes', { ...outcome, stopIds });
      reportBatch(reply, 'stop', `recorded as ${outcome.status}`, nameOf);
    },
    onSaved: onClose,
  });
  const [outcomes] = useState(stop.state === 'missed' ? ['Completed'] : ['Completed', 'Rescheduled']);
  return (
    <FormDialog form={form} title="Record an outcome" size="lg" submitLabel="Record" onClose={onClose}>
      <Text c="dimmed">
        The record will say that you gave it. The driver’s own outcome replaces yours, unless it is a miss from before
        your Completed.
      </Text>
      <StopChoice noun="open stop" stops={stop.recordable} {...form.getInputProps('stopIds')} />
      <FieldRow>
        <NativeSelect {...form.field('status', 'Outcome')} data={outcomes} data-autofocus />
        <TextInput {...form.field('at', 'Time')} type="datetime-local" />
      </FieldRow>
      {form.values.status !== outcomes[0] && <NativeSelect {...form.field('reason', 'Reason')} data={REASONS} />}
      <Textarea {...form.field('note', 'Note')} rows={2} placeholder="How you know. It is printed on the proof" />
    </FormDialog>
  );
}
