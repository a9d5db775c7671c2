// Gives a dispatched van's Pending stops, or some of them, to another van or to another date.
import { Group, Text } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { Press } from '../../components/Buttons.jsx';
import { StopChoice } from '../../routes/RouteParts.jsx';
import { NewDateDialog } from '../orders/ChosenOrders.jsx';
import { useOffers } from './Offers.jsx';
import { usePlanChange } from './plan-data.js';

const idsOf = (stops) => stops.map(({ id }) => id);

function Takers({ plan, route, stopIds, onDone }) {
  const clock = useClock();
  const request = { vehicleId: route.vehicleId, stopIds };
  const propose = () => api.post(`/plans/${plan.id}/hand-over/proposals`, request);
  const { chosen, list } = useOffers(['takers', plan.version, request], propose, {
    describe: ({ returnAt }) => `Back at ${clock.time(returnAt, plan.date)}.`,
    none: `No other vehicle can take ${stopIds?.length === 1 ? 'this stop.' : 'all of these stops. Choose fewer.'}`,
  });
  const handOver = usePlanChange(
    () => api.post(`/plans/${plan.id}/hand-over`, { ...request, toVehicleId: chosen.vehicleId }),
    () => {
      onDone();
      return `Handed over to ${chosen.vehicleName}.`;
    },
  );
  return (
    <>
      {list}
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
  );
}

/** It starts with the stops that are past the shift or, if none is or the van cannot go on, with all of them. */
export function HandOver({ plan, route, pending, onDone }) {
  const pastShift = route.vehicle.offRoad ? [] : pending.filter((stop) => stop.pastShift);
  const [ids, setIds] = useState(idsOf(pastShift.length > 0 ? pastShift : pending));
  const chosen = pending.filter(({ id }) => ids.includes(id));
  const stopIds = chosen.length < pending.length ? idsOf(chosen).sort() : undefined;
  const newDate = (close) => (
    <NewDateDialog orders={chosen.map(({ order }) => order)} onMoved={onDone} onClose={close} />
  );
  return (
    <>
      <StopChoice noun="pending stop" stops={pending} value={idsOf(chosen)} onChange={setIds} />
      {chosen.length > 0 && (
        <>
          <Takers plan={plan} route={route} stopIds={stopIds} onDone={onDone} />
          <DialogButton mr="auto" dialog={newDate}>
            Or give them a new date
          </DialogButton>
        </>
      )}
    </>
  );
}
