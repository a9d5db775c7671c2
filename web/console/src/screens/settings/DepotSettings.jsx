import { useIsAdmin } from '../../api/queries.js';
import { PlaceFields } from '../../forms/PlaceFields.jsx';
import { placeValues, requirePin, typedPosition } from '../../forms/values.js';
import { Card, SettingsForm, useSettingsForm } from './SettingsForm.jsx';

export function DepotSettings() {
  const form = useSettingsForm({
    valuesOf: ({ depot }) => placeValues(depot ?? {}),
    whole: true,
    toBody: (values) => ({ depot: { address: values.address, ...typedPosition(values) } }),
    check: requirePin,
    fieldOf: { 'depot.address': 'address', 'depot.lat': 'lat', 'depot.lng': 'lng' },
  });
  return (
    <SettingsForm form={form}>
      <Card
        title="Depot"
        text="A new vehicle starts and ends its routes here. Each vehicle’s own depot is changed in Fleet."
      >
        <PlaceFields form={form} mapHeight={300} disabled={!useIsAdmin()} />
      </Card>
    </SettingsForm>
  );
}
