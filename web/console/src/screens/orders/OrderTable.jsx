import { Checkbox, Group } from '@mantine/core';
import { STATE_WORDS } from '@route-manager/core/results';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { createOutline, documentTextOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useClock } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { actionsColumn, Clipped, DataTable } from '../../components/DataTable.jsx';
import { ask } from '../../components/Questions.jsx';
import { StateTag, UrgentTag } from '../../components/Tag.jsx';
import { StopPanel } from '../stop/StopPanel.jsx';
import { ChosenOrders } from './ChosenOrders.jsx';
import { orderColumns } from './order-columns.jsx';

function State({ order: { state, rescheduleReason } }) {
  if (state === 'unplanned') return <span className="muted">{STATE_WORDS.unplanned}</span>;
  return <StateTag state={state} label={state === 'needs_date' ? RESCHEDULE_REASONS[rescheduleReason] : undefined} />;
}

const isUndelivered = (order) => order.state !== 'delivered';
const needsDate = (order) => order.state === 'needs_date';

export function OrderTable({ orders, date, onEdit }) {
  const clock = useClock();
  const [stopId, setStopId] = useState(null);
  const [ticked, setTicked] = useState(new Set());
  // Only what is listed can be acted on, whatever was ticked before a filter hid it.
  const open = orders.filter(isUndelivered);
  const chosen = open.filter(({ id }) => ticked.has(id));
  const choose = (some) => setTicked(new Set(some.map(({ id }) => id)));
  const remove = useAction((order) => api.delete(`/orders/${order.id}`), { done: 'Order removed.' });

  async function askToRemove(order) {
    const afterDispatch = order.stopId ? '\n\nIf it has been dispatched, it is cancelled and its driver is told.' : '';
    const text = `${order.customerName}, ${order.address}${afterDispatch}`;
    if (await ask({ title: 'Delete this order?', text, yes: 'Delete', danger: true })) remove.mutate(order);
  }

  const tick = (order) =>
    isUndelivered(order) && (
      <Checkbox
        aria-label={`Select ${order.customerName}`}
        checked={ticked.has(order.id)}
        onChange={({ target }) => choose(target.checked ? [...chosen, order] : chosen.filter((one) => one !== order))}
      />
    );

  const status = (order) => (
    <Group gap={4}>
      <State order={order} />
      {order.urgent && <UrgentTag />}
    </Group>
  );

  const buttons = (order) => (
    <>
      {needsDate(order) && (
        <Press size="xs" mr={4} aria-label={`New date for ${order.customerName}`} onClick={() => onEdit(order)}>
          New date
        </Press>
      )}
      {order.stopId && (
        <IconPress
          icon={documentTextOutline}
          label={`Stop and proof of ${order.customerName}`}
          onClick={() => setStopId(order.stopId)}
        />
      )}
      {!needsDate(order) && isUndelivered(order) && (
        <IconPress icon={createOutline} label={`Edit ${order.customerName}`} onClick={() => onEdit(order)} />
      )}
      {isUndelivered(order) && (
        <IconPress icon={trashOutline} label={`Delete ${order.customerName}`} onClick={() => askToRemove(order)} />
      )}
    </>
  );

  const columns = [
    { title: 'Selected', unlabelled: true, width: 40, cell: tick },
    { title: 'Reference', width: 110, cell: (order) => <Clipped muted>{order.reference}</Clipped> },
    ...orderColumns(clock, date),
    { title: 'Service', width: 84, end: true, cell: (order) => `${order.serviceMin} min` },
    { title: 'Van', width: 90, cell: (order) => <Clipped>{order.vehicleName}</Clipped> },
    { title: 'Status', width: 160, cell: status },
    actionsColumn(orders.some(needsDate) ? 184 : 120, buttons),
  ];
  return (
    <>
      <ChosenOrders open={open} chosen={chosen} onChoose={choose} />
      <DataTable label="Orders" columns={columns} rows={orders} />
      {stopId && <StopPanel stopId={stopId} onSelect={setStopId} />}
    </>
  );
}
