import { Group } from '@mantine/core';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { calendarOutline, createOutline, documentTextOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useClock } from '../../api/queries.js';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { Clipped, DataTable } from '../../components/DataTable.jsx';
import { ask } from '../../components/Questions.jsx';
import { StatusTag, Tag, UrgentTag } from '../../components/Tag.jsx';
import { StopPanel } from '../stop/StopPanel.jsx';
import { orderColumns } from './order-columns.jsx';

function Status({ order }) {
  if (order.needsNewDate) {
    return (
      <Tag
        tone="warning"
        icon={calendarOutline}
        label={RESCHEDULE_REASONS[order.rescheduleReason] ?? 'Not delivered'}
      />
    );
  }
  return order.status ? <StatusTag status={order.status} /> : <span className="muted">Not planned</span>;
}

export function OrderTable({ orders, date, onEdit }) {
  const clock = useClock();
  const [stopId, setStopId] = useState(null);
  const remove = useAction((order) => api.delete(`/orders/${order.id}`), { done: 'Order removed.' });

  async function askToRemove(order) {
    const afterDispatch = order.stopId ? '\n\nIf it has been dispatched, it is cancelled and its driver is told.' : '';
    const text = `${order.customerName}, ${order.address}${afterDispatch}`;
    if (await ask({ title: 'Delete this order?', text, yes: 'Delete', no: 'Keep', danger: true })) remove.mutate(order);
  }

  const status = (order) => (
    <Group gap={4}>
      <Status order={order} />
      {order.urgent && <UrgentTag />}
    </Group>
  );

  const buttons = (order) => (
    <Group gap={0} justify="end" wrap="nowrap">
      {order.needsNewDate && (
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
      {!order.needsNewDate && order.status !== 'Completed' && (
        <IconPress icon={createOutline} label={`Edit ${order.customerName}`} onClick={() => onEdit(order)} />
      )}
      {order.status !== 'Completed' && (
        <IconPress icon={trashOutline} label={`Delete ${order.customerName}`} onClick={() => askToRemove(order)} />
      )}
    </Group>
  );

  const columns = [
    { title: 'Reference', width: 120, cell: (order) => <Clipped muted>{order.reference}</Clipped> },
    ...orderColumns(clock, date),
    { title: 'Service', width: 84, end: true, cell: (order) => `${order.serviceMin} min` },
    { title: 'Status', width: 200, cell: status },
    {
      title: 'Actions',
      unlabelled: true,
      width: orders.some((order) => order.needsNewDate) ? 184 : 120,
      cell: buttons,
    },
  ];
  return (
    <>
      <DataTable label="Orders" columns={columns} rows={orders} />
      {stopId && <StopPanel stopId={stopId} onSelect={setStopId} />}
    </>
  );
}
