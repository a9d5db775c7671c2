// The server proposes where an order fits, cheapest first, and the planner confirms one.
import { Group, Stack, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../api/http.js';
import { refreshAll, useClock } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Loaded } from '../../components/States.jsx';
import { toast } from '../../components/Toast.jsx';
import { Offers, useChosenOffer } from './Offers.jsx';

async function propose(order, date) {
  const plan = await api.post('/plans', { date });
  return { planId: plan.id, ...(await api.post(`/plans/${plan.id}/proposals`, { orderId: order.id })) };
}

export function InsertDialog({ order, onClose }) {
  const clock = useClock();
  const date = clock.dateOf(order.windowStart);
  const query = useQuery({
    queryKey: ['proposals', order.id],
    queryFn: () => propose(order, date),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <Dialog title="Choose a route" size="lg" onClose={onClose}>
      <Stack gap="sm">
        <Text>
          <strong>{order.customerName}</strong>, {order.address}, {clock.window(order, date)}
        </Text>
        <Loaded query={query} what="the routes that fit">
          {(found) => <Proposals {...found} order={order} date={date} onClose={onClose} />}
        </Loaded>
      </Stack>
    </Dialog>
  );
}

function Proposals({ planId, proposals, refused, order, date, onClose }) {
  const clock = useClock();
  const [chosen, choose] = useChosenOffer(proposals);
  const vehicleId = chosen?.vehicleId;
  const target = chosen?.routeId ? { routeId: chosen.routeId } : { vehicleId };
  const insert = useMutation({
    mutationFn: () => api.post(`/plans/${planId}/insert`, { orderId: order.id, ...target }),
    async onSuccess(plan) {
      const route = plan.routes.find((one) => one.vehicleId === vehicleId);
      if (plan.status === 'draft' || route.dispatchedAt) toast('success', `Added to ${chosen.vehicleName}.`);
      else
        toast(
          'warning',
          `Added to ${chosen.vehicleName}, which hasn't been sent. Choose its driver on Plan, then dispatch.`,
        );
      await refreshAll();
      onClose();
    },
  });

  const describe = (proposal) => `Stop ${proposal.seq}, at about ${clock.time(proposal.plannedArrival, date)}.`;

  return (
    <>
      <Offers proposals={proposals} refused={refused} chosen={chosen} onChoose={choose} describe={describe}>
        No vehicle can take this order, so it stays unassigned. Change the order or the fleet, then insert it from Plan.
      </Offers>
      {insert.error && <Notice tone="error">{insert.error.message}</Notice>}
      <Group justify="end" gap="xs">
        <Press onClick={onClose}>Leave unassigned</Press>
        <Press main disabled={!chosen} loading={insert.isPending} onClick={() => insert.mutate()}>
          Insert
        </Press>
      </Group>
    </>
  );
}
