import { NativeSelect } from '@mantine/core';
import { api } from '../../api/http.js';
import { useUsers } from '../../api/queries.js';
import { ask } from '../../components/Questions.jsx';
import { driverOptions } from '../fleet/drivers.js';
import { usePlanChange, useVehicleDay } from './plan-data.js';

/** `change` is a write that takes `{ driverId }`. `confirm(name)` is asked first, when given. */
function Chooser({ vehicleName, van: { driverId, driverName }, change, confirm }) {
  const options = driverOptions(useUsers().data, { id: driverId, displayName: driverName });
  async function choose({ target: { value } }) {
    const { label } = options.find((option) => option.value === value);
    if (!confirm || (await confirm(label))) change.mutate({ driverId: value });
  }
  return (
    <NativeSelect
      aria-label={`Driver of ${vehicleName}`}
      size="xs"
      w={140}
      flex="none"
      value={change.isPending ? change.variables.driverId : (driverId ?? '')}
      data={driverId ? options : [{ value: '', label: 'Choose a driver', disabled: true }, ...options]}
      onChange={choose}
    />
  );
}

export function DriverChooser({ route }) {
  const change = usePlanChange((body) => api.patch(`/routes/${route.id}`, body));
  const confirm = (name) =>
    ask({
      title: `Give this route to ${name}?`,
      text: `${route.vehicle.name} has been dispatched. It will leave ${route.driverName}’s phone.`,
      yes: 'Change driver',
    });
  return (
    <Chooser vehicleName={route.vehicle.name} van={route} change={change} confirm={route.dispatchedAt && confirm} />
  );
}

export function IdleDriverChooser({ planId, vehicle }) {
  return <Chooser vehicleName={vehicle.name} van={vehicle} change={useVehicleDay(planId, vehicle.id)} />;
}
