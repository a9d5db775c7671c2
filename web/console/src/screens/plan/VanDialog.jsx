// Everything that a planner can change about one van for one date.
import { Group, Switch, TextInput } from '@mantine/core';
import { useState } from 'react';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { inState } from '../../routes/Course.jsx';
import { formatDate } from '../../utils/org-clock.js';
import { Section } from '../stop/StopSections.jsx';
import { HandOver } from './HandOver.jsx';
import { useVehicleDay } from './plan-data.js';

function ShiftEnd({ plan, vehicle }) {
  const [shiftEnd, setShiftEnd] = useState(vehicle.shiftEnd);
  const save = useVehicleDay(plan.id, vehicle.id, () => `${vehicle.name} works until ${shiftEnd} on this date.`);
  return (
    <Group gap="xs" align="end">
      <TextInput type="time" label="Shift ends" value={shiftEnd} onChange={({ target }) => setShiftEnd(target.value)} />
      <Press
        disabled={!shiftEnd || shiftEnd === vehicle.shiftEnd}
        loading={save.isPending}
        onClick={() => save.mutate({ shiftEnd })}
      >
        Save
      </Press>
    </Group>
  );
}

export function VanDialog({ plan, vehicleId, onClose }) {
  const route = plan.routes.find((other) => other.vehicleId === vehicleId);
  const vehicle = route?.vehicle ?? plan.idleVehicles.find(({ id }) => id === vehicleId);
  const change = useVehicleDay(plan.id, vehicleId);
  if (!vehicle) return null;
  const pending = route?.dispatchedAt ? inState(route.stops, 'ahead') : [];
  return (
    <Dialog title={`${vehicle.name} on ${formatDate(plan.date)}`} size="lg" onClose={onClose}>
      {pending.length > 0 && (
        <Section title="Hand over">
          <HandOver plan={plan} route={route} pending={pending} onDone={onClose} />
        </Section>
      )}
      <Section title="On this date only">
        <Switch
          label="Off the road"
          description="It is given no stops, and Optimize shares out those that it has."
          checked={change.isPending ? change.variables.offRoad : vehicle.offRoad}
          onChange={({ target }) => change.mutate({ offRoad: target.checked })}
        />
        <ShiftEnd plan={plan} vehicle={vehicle} />
      </Section>
    </Dialog>
  );
}
