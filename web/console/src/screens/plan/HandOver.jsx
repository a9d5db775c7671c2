// Gives a dispatched van's Pending stops, or some of them, to another van or to another date.
import { Group } from '@mantine/core';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { StopChoice } from '../../routes/RouteParts.jsx';
import { NewDateDialog } from '../orders/ChosenOrders.jsx';
import { IdleDriverChooser } from './DriverChooser.jsx';
import { Offers } from './Offers.jsx';

const idsOf = (stops) => stops.map(({ id }) => id);

function Takers({ plan, route, stopIds, ...closing }) {
  const clock = useClock();
  const request = { vehicleId: route.vehicleId, stopIds };
  const driverless = plan.idleVehicles.filter(({ driverId, offRoad }) => !driverId && !offRoad);
  return (
    <>
      {!stopIds && <span className="muted">Handing over all of them takes the van off the road for this date.</span>}
      {driverless.map((vehicle) => (
        <Group key={vehicle.id} gap="xs">
          To use {vehicle.name}: <IdleDriverChooser planId={plan.id} vehicle={vehicle} />
        </Group>
      ))}
      <Offers
        queryKey={['takers', plan.version, driverless.length, request]}
        propose={() => api.post(`/plans/${plan.id}/hand-over/proposals`, request)}
        describe={({ returnAt }) => `Back at ${clock.time(returnAt, plan.date)}.`}
        none={`No other vehicle can take ${stopIds?.length === 1 ? 'this stop.' : 'all of these stops. Choose fewer.'}`}
        label="Hand over"
        accept={({ vehicleId }) => api.post(`/plans/${plan.id}/hand-over`, { ...request, toVehicleId: vehicleId })}
        {...closing}
      />
    </>
  );
}

/** It starts with the stops that are past the shift or, if none is or the van cannot go on, with all of them. */
export function HandOver({ plan, route, pending, onDone, onClose }) {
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
          <Takers plan={plan} route={route} stopIds={stopIds} onDone={onDone} onClose={onClose} />
          <DialogButton mr="auto" dialog={newDate}>
            Or give them a new date
          </DialogButton>
        </>
      )}
    </>
  );
}
