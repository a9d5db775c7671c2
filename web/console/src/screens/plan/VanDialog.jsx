// Everything that a planner can change about one van for one date.
import { Group, Switch, TextInput } from '@mantine/core';
import { useState } from 'react';
import { DialogButton } from '../../components/Actions.jsx';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { changedFields } from '../../forms/values.js';
import { inState } from '../../routes/running.js';
import { formatDate } from '../../utils/org-clock.js';
import { ReopenDialog } from '../stop/StopButtons.jsx';
import { Section } from '../stop/StopSections.jsx';
import { HandOver } from './HandOver.jsx';
import { useVehicleDay } from './plan-data.js';

function Shift({ plan, vehicle }) {
  const saved = { shiftStart: vehicle.shiftStart, shiftEnd: vehicle.shiftEnd };
  const [shift, setShift] = useState(saved);
  const changes = changedFields(saved, shift);
  const done = () => `${vehicle.name} works from ${shift.shiftStart} to ${shift.shiftEnd} on this date.`;
  const save = useVehicleDay(plan.id, vehicle.id, done);
  const field = (name) => ({
    value: shift[name],
    onChange: ({ target }) => setShift({ ...shift, [name]: target.value }),
  });
  return (
    <Group gap="xs" align="end">
      <TextInput type="time" label="Shift starts" {...field('shiftStart')} />
      <TextInput type="time" label="Shift ends" {...field('shiftEnd')} />
      <Press
        disabled={!shift.shiftStart || !shift.shiftEnd || Object.keys(changes).length === 0}
        loading={save.isPending}
        onClick={() => save.mutate(changes)}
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
  const [atDoor] = inState(route?.stops ?? [], 'at_door');
  return (
    <Dialog title={`${vehicle.name} on ${formatDate(plan.date)}`} size="lg" onClose={onClose}>
      {/* Hand over moves only Pending stops. One that is checked in goes to another van by being reopened there. */}
      {atDoor && (
        <DialogButton mr="auto" dialog={(close) => <ReopenDialog stop={atDoor} onClose={close} />}>
          Hand over the checked-in stop
        </DialogButton>
      )}
      {pending.length > 0 && (
        <Section title="Hand over">
          <HandOver plan={plan} route={route} pending={pending} onDone={() => !atDoor && onClose()} onClose={onClose} />
        </Section>
      )}
      <Section title="On this date only">
        <Switch
          label="Off the road"
          description="It is given no stops, and Optimize shares out those that it has."
          checked={change.isPending ? change.variables.offRoad : vehicle.offRoad}
          onChange={({ target }) => change.mutate({ offRoad: target.checked })}
        />
        <Shift plan={plan} vehicle={vehicle} />
      </Section>
    </Dialog>
  );
}
