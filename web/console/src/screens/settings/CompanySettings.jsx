import { NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useIsAdmin, useOrg } from '../../api/queries.js';
import { ask } from '../../components/Questions.jsx';
import { FieldRow } from '../../forms/Form.jsx';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { placeValues, requirePin, typedPosition } from '../../forms/values.js';
import { createOrgClock } from '../../utils/org-clock.js';
import { Card, SettingsForm, useSettingsForm } from './SettingsForm.jsx';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

// A browser lists each zone under one of its names, which may not be the one that the org was made with.
const zonesWith = (current) => [...new Set([current, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();

const DEPOT = ['address', 'lat', 'lng'];
const hasDepot = (values) => DEPOT.some((field) => values[field] !== '');

function zoneQuestion(from, to) {
  const nine = createOrgClock(from).fromInput(`${createOrgClock(from).today()}T09:00`);
  const moved = createOrgClock(to).time(nine, createOrgClock(from).today());
  return {
    title: `Change the time zone to ${to}?`,
    text: `Orders keep their moment: one for 09:00 today will read ${moved}, and some may change date. Shifts and breaks keep their hours, so they move against those orders, today’s too. It is best done between working days.`,
    yes: 'Change time zone',
  };
}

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
  async function onSubmit(event) {
    event.preventDefault();
    const { timezone } = form.values;
    if (timezone === org.timezone || (await ask(zoneQuestion(org.timezone, timezone)))) form.onSubmit(event);
  }
  return (
    <SettingsForm form={{ ...form, onSubmit }} width={1380}>
      <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
        <Stack gap="sm">
          <Card title="Company">
            <TextInput
              {...form.field('name', 'Name')}
              description="Customers see it in emails and on the tracking page."
            />
            <FieldRow>
              <NativeSelect {...form.field('timezone', 'Time zone')} data={zonesWith(org.timezone)} />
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
