import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { orgChanges } from '@route-manager/core/schemas/org';
import { checkmark } from 'ionicons/icons';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../../api/http.js';
import { useIsAdmin, useOrg } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { toast } from '../../components/Toast.jsx';
import { Form } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { changedFields } from '../../forms/values.js';

/** `mine`, with each value that was left as in `before` taken from `theirs`. */
function merged(before, mine, theirs) {
  if (typeof mine !== 'object') return mine === before ? theirs : mine;
  return Object.fromEntries(Object.keys(mine).map((key) => [key, merged(before[key], mine[key], theirs[key])]));
}

/**
 * `valuesOf(org)` gives the form's values. Only what this admin changed is saved, so that another's change stands.
 * The fields in `together` count as one. An untouched form follows the org.
 */
export function useSettingsForm({ valuesOf, toBody = (values) => values, together = [], ...options }) {
  const org = useOrg();
  const form = useRuleForm({
    initialValues: valuesOf(org),
    rule: orgChanges,
    toBody,
    async save(_body, values, before) {
      const theirs = valuesOf(await api.get('/org'));
      const edited = changedFields(before, values, [together]);
      const asOne = together.filter((field) => field in edited).map((field) => [field, values[field]]);
      const wanted = { ...merged(before, values, theirs), ...Object.fromEntries(asOne) };
      return api.patch('/org', changedFields(toBody(theirs), toBody(wanted)));
    },
    onSaved: () => toast('success', 'Settings saved.'),
    ...options,
  });

  const isUntouched = !form.isDirty();
  const follow = useEffectEvent(() => {
    form.setValues(valuesOf(org));
    form.resetDirty(valuesOf(org));
  });
  useEffect(() => void (isUntouched && follow()), [org, isUntouched]);
  return form;
}

/** An admin edits and saves it, and a planner only reads it. */
export function SettingsForm({ form, width = 680, children }) {
  const isAdmin = useIsAdmin();
  const buttons = isAdmin && (
    <Group gap="sm" pos="sticky" bottom={-20} mx={-12} px={12} py={10} bg="var(--page)" style={{ zIndex: 1 }}>
      <Press main type="submit" icon={checkmark} loading={form.submitting}>
        Save
      </Press>
      {form.isDirty() && <Text c="dimmed">You have unsaved changes.</Text>}
    </Group>
  );
  return (
    <Box maw={width} w="100%" flex="none">
      <Form form={form} buttons={buttons}>
        <Stack component="fieldset" disabled={!isAdmin} gap="sm" m={0} p={0} bd={0} miw={0}>
          {children}
        </Stack>
      </Form>
    </Box>
  );
}

export const Card = ({ title, text, children }) => (
  <Stack component="section" className="card" aria-label={title} gap="sm" p="md">
    <div>
      <Title order={2}>{title}</Title>
      {text && <Text c="dimmed">{text}</Text>}
    </div>
    {children}
  </Stack>
);
