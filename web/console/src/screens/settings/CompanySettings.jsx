import { NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useIsAdmin, useOrg } from '../../api/queries.js';
import { FieldRow } from '../../forms/Form.jsx';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { placeValues, requirePin, typedPosition } from '../../forms/values.js';
import { Card, SettingsForm, useSettingsForm } from './SettingsForm.jsx';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

// A browser lists each zone under one of its names, which may not be the one that the org was made with.
const zonesWith = (current) => [...new Set([current, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();

const DEPOT = ['address', 'lat', 'lng'];
const hasDepot = (values) => DEPOT.some((field) => values[field] !== '');

export function CompanySettings() {
  const org = useOrg();
  const form = useSettingsForm({
    valuesOf: ({ name, timezone, units, contact, depot }) => ({
      name,
      timezone,
      units,
      contact: { phone: contact.phone ?? '', email: contact.email ?? '' },
      ...placeValues(depot ?? {}),
    }),
    together: DEPOT,
    toBody: (values) => ({
      ...values,
      depot: hasDepot(values) ? { address: values.address, ...typedPosition(values) } : null,
    }),
    check: (values) => hasDepot(values) && requirePin(values),
    fieldOf: { 'depot.address': 'address', 'depot.lat': 'lat', 'depot.lng': 'lng' },
  });
  return (
    <SettingsForm form={form} width={1380}>
      <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
        <Stack gap="sm">
          <Card title="Company">
            <TextInput
              {...form.field('name', 'Name')}
              description="Customers see it in emails and on the tracking page."
            />
            <FieldRow>
              <NativeSelect
                {...form.field('timezone', 'Time zone')}
                data={zonesWith(org.timezone)}
                description={
                  form.values.timezone !== org.timezone &&
                  'Orders that you already have keep their moment, so their windows will read differently.'
                }
              />
              <NativeSelect {...form.field('units', 'Distances')} data={UNITS} />
            </FieldRow>
          </Card>
          <Card
            title="Contact"
            text="Customers see both, and their replies go to the email. Drivers can call the phone from the app."
          >
            <FieldRow>
              <TextInput {...form.field('contact.phone', 'Phone')} type="tel" placeholder="Optional" />
              <TextInput {...form.field('contact.email', 'Email')} type="email" placeholder="Optional" />
            </FieldRow>
          </Card>
        </Stack>
        <Card
          title="Depot"
          text="A new vehicle starts and ends its routes here. Each vehicle’s own depot is changed in Fleet."
        >
          <PlaceFields form={form} mapHeight={300} disabled={!useIsAdmin()} />
        </Card>
      </SimpleGrid>
    </SettingsForm>
  );
}
