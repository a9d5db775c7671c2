import { Switch, TextInput } from '@mantine/core';
import { STOP_ID_SLOT } from '@route-manager/core/custom-button';
import { Card, SettingsForm, useSettingsForm } from './SettingsForm.jsx';

const SWITCH = { type: 'checkbox' };

export function DriverAppSettings() {
  const form = useSettingsForm({
    valuesOf: ({ proofPolicy, customButton }) => ({
      proofPolicy,
      hasButton: Boolean(customButton),
      customButton: customButton ?? { label: '', urlTemplate: '' },
    }),
    toBody: (values) => ({ ...values, customButton: values.hasButton ? values.customButton : null }),
  });
  return (
    <SettingsForm form={form}>
      <Card title="Proof policy" text="What a driver must collect before Complete. Rescheduling needs no proof.">
        <Switch {...form.field('proofPolicy.signature', 'Require a signature', SWITCH)} />
        <Switch {...form.field('proofPolicy.photo', 'Require a photo', SWITCH)} />
      </Card>
      <Card
        title="Custom button"
        text="It takes the place of the Status button on a stop, and opens your own web page."
      >
        <Switch {...form.field('hasButton', 'Use a custom button', SWITCH)} />
        {form.values.hasButton && (
          <>
            <TextInput {...form.field('customButton.label', 'Button label')} maw={280} />
            <TextInput
              {...form.field('customButton.urlTemplate', 'Link template')}
              type="url"
              placeholder={`https://example.com/stops/${STOP_ID_SLOT}`}
              description={`${STOP_ID_SLOT} is replaced by the stop’s id.`}
            />
          </>
        )}
      </Card>
    </SettingsForm>
  );
}
