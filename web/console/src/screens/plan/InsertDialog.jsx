// The server proposes where an order fits, cheapest first, and the planner confirms one.
import { Checkbox, Text } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { Dialog } from '../../components/Dialog.jsx';
import { toast } from '../../components/Toast.jsx';
import { Offers } from './Offers.jsx';

async function propose(request, date) {
  const plan = await api.post('/plans', { date });
  return { planId: plan.id, ...(await api.post(`/plans/${plan.id}/proposals`, request)) };
}

export function InsertDialog({ order, onClose }) {
  const clock = useClock();
  const date = clock.dateOf(order.windowStart);
  const [aboard, setAboard] = useState(false);
  const request = { orderId: order.id, aboard };
  async function insert({ vehicleId, vehicleName }, { planId }) {
    const plan = await api.post(`/plans/${planId}/insert`, { ...request, vehicleId });
    if (plan.status === 'draft') toast('success', `Added to ${vehicleName}.`);
    else if (plan.routes.find((route) => route.vehicleId === vehicleId).dispatchedAt) return plan;
    else toast('warning', `Added to ${vehicleName}, which hasn't been sent. Choose its driver on Plan, then dispatch.`);
  }
  return (
    <Dialog title="Choose a route" size="lg" onClose={onClose}>
      <Text>
        <strong>{order.customerName}</strong>, {order.address}, {clock.window(order, date)}
      </Text>
      {date <= clock.today() && (
        <Checkbox label="The parcel is already in the van" checked={aboard} onChange={() => setAboard(!aboard)} />
      )}
      <Offers
        queryKey={['proposals', request]}
        propose={() => propose(request, date)}
        describe={({ number, plannedArrival }) => `Stop ${number}, at about ${clock.time(plannedArrival, date)}.`}
        none="No vehicle can take this order, so it stays unassigned. Change the order or the fleet, then insert it from Plan."
        label="Insert"
        cancel="Leave unassigned"
        accept={insert}
        onClose={onClose}
      />
    </Dialog>
  );
}
