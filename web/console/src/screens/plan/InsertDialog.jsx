// The server proposes where an order fits, cheapest first, and the planner confirms one.
import { Text } from '@mantine/core';
import { api } from '../../api/http.js';
import { useAction, useClock } from '../../api/queries.js';
import { Dialog, DialogFooter } from '../../components/Dialog.jsx';
import { toast } from '../../components/Toast.jsx';
import { useOffers } from './Offers.jsx';

async function propose(order, date) {
  const plan = await api.post('/plans', { date });
  return { planId: plan.id, ...(await api.post(`/plans/${plan.id}/proposals`, { orderId: order.id })) };
}

export function InsertDialog({ order, onClose }) {
  const clock = useClock();
  const date = clock.dateOf(order.windowStart);
  const { chosen, list, planId } = useOffers(['proposals', order.id], () => propose(order, date), {
    describe: ({ number, plannedArrival }) => `Stop ${number}, at about ${clock.time(plannedArrival, date)}.`,
    none: 'No vehicle can take this order, so it stays unassigned. Change the order or the fleet, then insert it from Plan.',
  });
  const insert = useAction(async ({ routeId, vehicleId, vehicleName }) => {
    const plan = await api.post(`/plans/${planId}/insert`, {
      orderId: order.id,
      ...(routeId ? { routeId } : { vehicleId }),
    });
    const route = plan.routes.find((one) => one.vehicleId === vehicleId);
    if (plan.status === 'draft' || route.dispatchedAt) toast('success', `Added to ${vehicleName}.`);
    else toast('warning', `Added to ${vehicleName}, which hasn't been sent. Choose its driver on Plan, then dispatch.`);
  });
  const confirm = () => insert.mutate(chosen, { onSuccess: onClose });
  return (
    <Dialog title="Choose a route" size="lg" onClose={onClose}>
      <Text>
        <strong>{order.customerName}</strong>, {order.address}, {clock.window(order, date)}
      </Text>
      {list}
      <DialogFooter
        cancel="Leave unassigned"
        onCancel={onClose}
        disabled={!chosen}
        loading={insert.isPending}
        onClick={confirm}
      >
        Insert
      </DialogFooter>
    </Dialog>
  );
}
