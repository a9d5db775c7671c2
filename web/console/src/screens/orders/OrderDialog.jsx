import { Checkbox, SimpleGrid, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { orderInput } from '@route-manager/core/schemas/order';
import { useRef, useState } from 'react';
import { useClock } from '../../api/queries.js';
import { FieldRow, FormDialog, NumberField } from '../../forms/Form.jsx';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { useChosenDate } from '../../utils/chosen-date.js';
import { addDays, daysBetween, isDate } from '../../utils/org-clock.js';
import { onNextDay, orderBody, orderValues, skippedTimes } from './order-values.js';
import { editOrder, useNewOrder } from './save-order.js';

/** Edits `order` when it has an id, and otherwise makes one that starts from it. `save` can keep it somewhere else. */
export function OrderDialog({ title, order: given = {}, submitLabel, save, onSaved, onClose, children }) {
  // Changes are measured from the order as it was when the dialog opened.
  const [order] = useState(given);
  const isNewDate = order.state === 'needs_date';
  title ??= isNewDate ? 'Give a new date' : order.id ? 'Edit order' : 'New order';
  const clock = useClock();
  const [date] = useChosenDate();
  const addOrder = useNewOrder();
  const form = useRuleForm({
    initialValues: orderValues(clock, date, isNewDate ? onNextDay(clock, order) : order),
    rule: orderInput,
    toBody: (values) => orderBody(clock, values, order),
    check: (values) => skippedTimes(clock, values),
    fieldOf: { wrong_date: 'windowStart' },
    save: save ?? ((body, { placedBy }) => (order.id ? editOrder(order, body, placedBy) : addOrder(body, placedBy))),
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <FormDialog form={form} title={title} size={980} submitLabel={submitLabel} onClose={onClose}>
      {children}
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack gap="sm">
          <FieldRow>
            <TextInput {...form.field('customerName', 'Customer name')} data-autofocus={!isNewDate || undefined} />
            <TextInput {...form.field('reference', 'Reference')} placeholder="Optional" />
          </FieldRow>
          <PlaceFields form={form} mapHeight={230} />
        </Stack>
        <Stack gap="sm">
          <FieldRow>
            <TextInput {...form.field('customerEmail', 'Customer email')} type="email" placeholder="Optional" />
            <TextInput {...form.field('customerPhone', 'Customer phone')} type="tel" placeholder="Optional" />
          </FieldRow>
          <WindowFields form={form} zone={clock.zone} isFirst={isNewDate} />
          <FieldRow>
            <NumberField {...form.field('serviceMin', 'Service minutes')} />
            <NumberField {...form.field('load', 'Load')} />
            <TextInput {...form.field('needs', 'Needs')} placeholder="Such as fridge" />
          </FieldRow>
          <FieldRow>
            <Textarea {...form.field('barcodes', 'Barcodes')} rows={4} placeholder="Separated by commas or lines" />
            <Textarea {...form.field('notes', 'Notes')} rows={4} placeholder="For the driver only" />
          </FieldRow>
          <Checkbox
            {...form.field('urgent', 'Urgent', { type: 'checkbox' })}
            description="Placed before other orders."
          />
        </Stack>
      </SimpleGrid>
    </FormDialog>
  );
}

function WindowFields({ form, zone, isFirst }) {
  const startDate = useRef(form.values.windowStart.slice(0, 10));

  // Moving the start to another day takes the end with it.
  function changeStart({ target: { value } }) {
    form.setFieldValue('windowStart', value);
    const [from, to] = [startDate.current, value.slice(0, 10)];
    const [endDate, endTime] = form.values.windowEnd.split('T');
    if (!isDate(to)) return;
    startDate.current = to;
    if (isDate(endDate)) form.setFieldValue('windowEnd', `${addDays(endDate, daysBetween(from, to))}T${endTime}`);
  }

  return (
    <div>
      <FieldRow>
        <TextInput
          {...form.field('windowStart', 'Window start')}
          type="datetime-local"
          data-autofocus={isFirst || undefined}
          onChange={changeStart}
        />
        <TextInput {...form.field('windowEnd', 'Window end')} type="datetime-local" />
      </FieldRow>
      <Text size="xs" c="dimmed" mt={4}>
        Times are in {zone}. 00:00 to 23:59 is any time.
      </Text>
    </div>
  );
}
