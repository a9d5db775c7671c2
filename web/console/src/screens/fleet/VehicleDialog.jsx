import { NativeSelect, SimpleGrid, Stack, Switch, TextInput } from '@mantine/core';
import { splitCodes } from '@route-manager/core/schemas/order';
import { fitsInShift, vehicleInput } from '@route-manager/core/schemas/vehicle';
import { useOrg, useUsers } from '../../api/queries.js';
import { FieldRow, FormDialog, NumberField } from '../../forms/Form.jsx';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { changedFields, placeValues, requirePin, typedNumber, typedPosition } from '../../forms/values.js';
import { driverOptions } from './drivers.js';
import { depotAddressOf, endsNextDay } from './vehicle-columns.jsx';

const LUNCH = { minutes: 30, from: '12:00', until: '14:00' };
const DEPOT = ['depotAddress', 'depotLat', 'depotLng'];

function valuesOf(vehicle, depot) {
  const { name = '', capacity = '', shiftStart = '08:00', shiftEnd = '18:00', driverId, depotLat, depotLng } = vehicle;
  const own = depotLat !== undefined && { address: depotAddressOf(vehicle, depot), lat: depotLat, lng: depotLng };
  return {
    name,
    capacity,
    shiftStart,
    shiftEnd,
    features: vehicle.features?.join(', ') ?? '',
    hasBreak: Boolean(vehicle.break),
    break: vehicle.break ?? LUNCH,
    driverId: driverId ?? '',
    ...placeValues(own || (depot ?? {})),
  };
}

function toBody(values) {
  const { lat, lng } = typedPosition(values);
  return {
    ...values,
    capacity: typedNumber(values.capacity),
    features: splitCodes(values.features),
    break: values.hasBreak ? { ...values.break, minutes: typedNumber(values.break.minutes) } : null,
    driverId: values.driverId || null,
    depotAddress: values.address,
    depotLat: lat,
    depotLng: lng,
  };
}

function check(values) {
  const { data } = vehicleInput.safeParse(toBody(values));
  const isOutside = data?.break && !fitsInShift(data);
  return { ...requirePin(values), ...(isOutside && { 'break.from': 'The break must fit in the shift.' }) };
}

const BreakFields = ({ form }) => (
  <FieldRow>
    <NumberField {...form.field('break.minutes', 'Break minutes')} />
    <TextInput {...form.field('break.from', 'Not before')} type="time" />
    <TextInput {...form.field('break.until', 'Over by')} type="time" />
  </FieldRow>
);

/** `save(body, changes)` gets the whole vehicle, and the fields that were edited. */
export function VehicleDialog({ title, vehicle = {}, withDriver = true, save, onClose }) {
  const users = useUsers().data;
  const form = useRuleForm({
    initialValues: valuesOf(vehicle, useOrg().depot),
    rule: vehicleInput,
    toBody,
    check,
    fieldOf: { depotAddress: 'address', depotLat: 'lat', depotLng: 'lng' },
    save: (body, _values, before) =>
      save(body, changedFields(vehicleInput.safeParse(toBody(before)).data ?? {}, body, [DEPOT])),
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
          <TextInput {...form.field('name', 'Name')} data-autofocus />
          <FieldRow>
            <NumberField {...form.field('capacity', 'Capacity')} description="In the unit of an order’s load." />
            <TextInput {...form.field('features', 'Features')} description="Such as fridge, tail lift." />
          </FieldRow>
          <FieldRow>
            <TextInput {...form.field('shiftStart', 'Shift start')} type="time" />
            <TextInput
              {...form.field('shiftEnd', 'Shift end')}
              type="time"
              description={endsNextDay(form.values) && 'On the next day.'}
            />
          </FieldRow>
          <Switch {...form.field('hasBreak', 'Plan a break', { type: 'checkbox' })} />
          {form.values.hasBreak && <BreakFields form={form} />}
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
