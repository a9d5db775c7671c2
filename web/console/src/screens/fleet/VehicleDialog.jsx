import { Group, NativeSelect, NumberInput, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { vehicleInput } from '@route-manager/core/schemas/vehicle';
import { useOrg, useUsers } from '../../api/queries.js';
import { FormDialog } from '../../forms/Form.jsx';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { placeValues, requirePin, typedNumber, typedPosition } from '../../forms/values.js';
import { driverOptions } from './drivers.js';
import { endsNextDay, isAtDepot } from './vehicle-columns.jsx';

function valuesOf(vehicle, depot) {
  const { name = '', capacity = '', shiftStart = '08:00', shiftEnd = '18:00', driverId, depotLat, depotLng } = vehicle;
  const place = depotLat === undefined || isAtDepot(vehicle, depot) ? depot : { lat: depotLat, lng: depotLng };
  return { name, capacity, shiftStart, shiftEnd, driverId: driverId ?? '', ...placeValues(place ?? {}) };
}

function toBody(values) {
  const { lat, lng } = typedPosition(values);
  return {
    ...values,
    capacity: typedNumber(values.capacity),
    driverId: values.driverId || null,
    depotLat: lat,
    depotLng: lng,
  };
}

export function VehicleDialog({ title, vehicle = {}, withDriver = true, save, onClose }) {
  const users = useUsers().data;
  const form = useRuleForm({
    initialValues: valuesOf(vehicle, useOrg().depot),
    rule: vehicleInput,
    toBody,
    check: requirePin,
    fieldOf: { depotLat: 'lat', depotLng: 'lng' },
    save,
    onSaved: onClose,
  });
  const drivers = driverOptions(
    users,
    users?.find((user) => user.id === vehicle.driverId),
  );
  return (
    <FormDialog form={form} title={title} size={860} onClose={onClose}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack gap="sm">
          <TextInput {...form.field('name', 'Name')} data-autofocus autoComplete="off" />
          <NumberInput {...form.field('capacity', 'Capacity')} description="In the same unit as an order’s load." />
          <Group grow gap="sm" align="start">
            <TextInput {...form.field('shiftStart', 'Shift start')} type="time" />
            <TextInput
              {...form.field('shiftEnd', 'Shift end')}
              type="time"
              description={endsNextDay(form.values) && 'On the next day.'}
            />
          </Group>
          {withDriver && (
            <NativeSelect
              {...form.field('driverId', 'Usual driver')}
              data={[{ value: '', label: 'None' }, ...drivers]}
            />
          )}
        </Stack>
        <PlaceFields form={form} label="Depot" mapHeight={220} />
      </SimpleGrid>
    </FormDialog>
  );
}
