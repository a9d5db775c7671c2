import { NativeSelect } from '@mantine/core';
import { api } from '../../api/http.js';
import { useUsers } from '../../api/queries.js';
import { ask } from '../../components/Questions.jsx';
import { driverOptions } from '../fleet/drivers.js';
import { usePlanChange } from './plan-data.js';

export function DriverChooser({ route }) {
  const options = driverOptions(useUsers().data, { id: route.driverId, displayName: route.driverName });
  const change = usePlanChange((driverId) => api.patch(`/routes/${route.id}`, { driverId }));

  async function choose({ target: { value } }) {
    const { label } = options.find((option) => option.value === value);
    const question = {
      title: `Give this route to ${label}?`,
      text: `${route.vehicle.name} has been dispatched. It will leave ${route.driverName}’s phone.`,
      yes: 'Change driver',
    };
    if (!route.dispatchedAt || (await ask(question))) change.mutate(value);
  }

  return (
    <NativeSelect
      aria-label={`Driver of ${route.vehicle.name}`}
      size="xs"
      w={150}
      flex="none"
      value={change.isPending ? change.variables : (route.driverId ?? '')}
      data={route.driverId ? options : [{ value: '', label: 'Choose a driver', disabled: true }, ...options]}
      onChange={choose}
    />
  );
}
