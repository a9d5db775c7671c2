// What can be done to the ticked orders at once: a new date, or deleting them.
import { Checkbox, Group, Text, TextInput } from '@mantine/core';
import { LIMITS } from '@route-manager/core/limits';
import { date } from '@route-manager/core/schemas/fields';
import { calendarOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { z } from 'zod';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { ActionButton, DialogButton } from '../../components/Actions.jsx';
import { toast } from '../../components/Toast.jsx';
import { FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { countOf, formatNumber } from '../../utils/format.js';
import { formatDate } from '../../utils/org-clock.js';
import { onNextDay } from './order-values.js';

/** Says what became of a call for many things. `done` reads on from "3 orders", and `nameOf(id)` gives a customer. */
export function reportBatch({ changed, skipped }, noun, done, nameOf) {
  const summary = `${countOf(changed, noun)} ${done}.`;
  if (skipped.length === 0) return toast('success', summary);
  const [{ id, message }] = skipped;
  toast('warning', `${summary} Left unchanged: ${formatNumber(skipped.length)}. ${nameOf(id)}: ${message}`);
}

async function changeAll(path, orders, fields, done) {
  const skipped = [];
  for (let from = 0; from < orders.length; from += LIMITS.ordersAtOnce) {
    const orderIds = orders.slice(from, from + LIMITS.ordersAtOnce).map(({ id }) => id);
    skipped.push(...(await api.post(path, { orderIds, ...fields })).skipped);
  }
  const nameOf = (id) => orders.find((order) => order.id === id).customerName;
  reportBatch({ changed: orders.length - skipped.length, skipped }, 'order', done, nameOf);
}

export function NewDateDialog({ orders: given, onClose, onMoved = onClose }) {
  const [orders] = useState(given);
  const clock = useClock();
  const last = orders.reduce((a, b) => (a.windowStart > b.windowStart ? a : b));
  const form = useRuleForm({
    initialValues: { date: clock.dateOf(onNextDay(clock, last).windowStart) },
    rule: z.object({ date }),
    save: (body) => changeAll('/orders/move', orders, body, `moved to ${formatDate(body.date)}`),
    onSaved: onMoved,
    guarded: false,
  });
  return (
    <FormDialog
      form={form}
      title={`New date for ${countOf(orders.length, 'order')}`}
      submitLabel="Move"
      onClose={onClose}
    >
      <TextInput {...form.field('date', 'New date')} type="date" data-autofocus />
      <Text c="dimmed">
        Each order keeps its hours and leaves its van. Where it has been dispatched, its driver and customer are told.
      </Text>
    </FormDialog>
  );
}

/** `chosen` are the ticked ones among the `open` orders that are listed. */
export function ChosenOrders({ open, chosen, onChoose }) {
  const question = {
    title: `Delete ${countOf(chosen.length, 'order')}?`,
    text: 'Any that have been dispatched are cancelled, and their drivers are told.',
    yes: 'Delete',
    danger: true,
  };
  const remove = () => changeAll('/orders/cancel', chosen, {}, 'deleted');
  const newDate = (close) => <NewDateDialog orders={chosen} onClose={close} />;
  return (
    <Group gap="xs" mih={36} pl={10} flex="none">
      <Checkbox
        label="Select all"
        disabled={open.length === 0}
        checked={chosen.length > 0 && chosen.length === open.length}
        indeterminate={chosen.length > 0 && chosen.length < open.length}
        onChange={() => onChoose(chosen.length < open.length ? open : [])}
      />
      {chosen.length > 0 && (
        <>
          <Text fw={600} mx="xs">
            {formatNumber(chosen.length)} selected
          </Text>
          <DialogButton size="xs" icon={calendarOutline} dialog={newDate}>
            Give a new date
          </DialogButton>
          <ActionButton size="xs" color="error" icon={trashOutline} question={question} action={remove}>
            Delete selected
          </ActionButton>
        </>
      )}
    </Group>
  );
}
