// Gives a dispatched van's Pending stops, or some of them, to another van or to another date.
import { Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useClock } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Loaded } from '../../components/States.jsx';
import { toast } from '../../components/Toast.jsx';
import { countOf } from '../../utils/format.js';
import { addDays, formatDate, isDate } from '../../utils/org-clock.js';
import { Offers, useChosenOffer } from './Offers.jsx';
import { usePlanChange } from './plan-data.js';

const idsOf = (stops) => stops.map(({ id }) => id);

function StopChoice({ pending, chosen, onChange }) {
  const isAll = chosen.length === pending.length;
  return (
    <Stack gap={8}>
      <Checkbox
        label={<strong>All {countOf(pending.length, 'pending stop')}</strong>}
        checked={isAll}
        indeterminate={!isAll && chosen.length > 0}
        onChange={() => onChange(isAll ? [] : idsOf(pending))}
      />
      <Checkbox.Group aria-label="Stops" value={idsOf(chosen)} onChange={onChange}>
        <Stack gap={6} mah={170} pl="lg" py={2} style={{ overflowY: 'auto' }}>
          {pending.map(({ id, number, order, pastShift }) => (
            <Checkbox
              key={id}
              value={id}
              label={`${number}. ${order.customerName}${pastShift ? ' (after the shift)' : ''}`}
            />
          ))}
        </Stack>
      </Checkbox.Group>
    </Stack>
  );
}

function NewDate({ plan, stops, onDone }) {
  const [date, setDate] = useState(addDays(plan.date, 1));
  const move = useAction(() => api.post('/orders/move', { orderIds: stops.map(({ orderId }) => orderId), date }), {
    onSuccess({ skipped }) {
      if (skipped.length > 0)
        return toast('warning', `${countOf(skipped.length, 'order')} stayed. ${skipped[0].message}`);
      toast('success', `${countOf(stops.length, 'order')} moved to ${formatDate(date)}.`);
      onDone();
    },
  });
  return (
    <Group gap="xs" align="end">
      <TextInput
        type="date"
        label="Or give them a new date"
        value={date}
        onChange={({ target }) => setDate(target.value)}
      />
      <Press disabled={!isDate(date) || date <= plan.date} loading={move.isPending} onClick={() => move.mutate()}>
        Move to that date
      </Press>
    </Group>
  );
}

function Takers({ plan, route, stopIds, onDone }) {
  const clock = useClock();
  const request = { vehicleId: route.vehicleId, stopIds };
  const query = useQuery({
    queryKey: ['takers', plan.version, request],
    queryFn: () => api.post(`/plans/${plan.id}/hand-over/proposals`, request),
    staleTime: 'static',
    gcTime: 0,
  });
  const [chosen, choose] = useChosenOffer(query.data?.proposals);
  const handOver = usePlanChange(
    () => api.post(`/plans/${plan.id}/hand-over`, { ...request, toVehicleId: chosen.vehicleId }),
    () => {
      onDone();
      return `Handed over to ${chosen.vehicleName}.`;
    },
  );
  const describe = ({ returnAt }) => `Back at ${clock.time(returnAt, plan.date)}.`;
  return (
    <Loaded query={query} what="the vans that can take them">
      {(found) => (
        <>
          <Offers {...found} chosen={chosen} onChoose={choose} describe={describe}>
            No other vehicle can take {stopIds?.length === 1 ? 'this stop.' : 'all of these stops. Choose fewer.'}
          </Offers>
          {chosen && (
            <Group gap="xs" justify="space-between" wrap="nowrap">
              <Text size="sm" c="dimmed">
                {!stopIds && `${route.vehicle.name} will be off the road for this date.`}
              </Text>
              <Press main flex="none" loading={handOver.isPending} onClick={() => handOver.mutate()}>
                Hand over
              </Press>
            </Group>
          )}
        </>
      )}
    </Loaded>
  );
}

/** It starts with the stops that are past the shift or, if none is or the van cannot go on, with all of them. */
export function HandOver({ plan, route, pending, onDone }) {
  const pastShift = route.vehicle.offRoad ? [] : pending.filter((stop) => stop.pastShift);
  const [ids, setIds] = useState(idsOf(pastShift.length > 0 ? pastShift : pending));
  const chosen = pending.filter(({ id }) => ids.includes(id));
  const stopIds = chosen.length < pending.length ? idsOf(chosen).sort() : undefined;
  return (
    <>
      <StopChoice pending={pending} chosen={chosen} onChange={setIds} />
      {chosen.length > 0 && (
        <>
          <Takers plan={plan} route={route} stopIds={stopIds} onDone={onDone} />
          <NewDate plan={plan} stops={chosen} onDone={onDone} />
        </>
      )}
    </>
  );
}
