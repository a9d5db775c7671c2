import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { orgChanges } from '@route-manager/core/schemas/org';
import { checkmark } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useIsAdmin } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { toast } from '../../components/Toast.jsx';
import { Form } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';

export const useSettingsForm = (options) =>
  useRuleForm({
    rule: orgChanges,
    save: (body) => api.patch('/org', body),
    onSaved: () => toast('success', 'Settings saved.'),
    ...options,
  });

/** An admin edits and saves it, and a planner only reads it. */
export function SettingsForm({ form, children }) {
  const isAdmin = useIsAdmin();
  const buttons = isAdmin && (
    <Group gap="sm" pos="sticky" bottom={-20} mx={-12} px={12} py={10} bg="white" style={{ zIndex: 1 }}>
      <Press main type="submit" icon={checkmark} loading={form.submitting}>
        Save
      </Press>
      {form.isDirty() && <Text c="dimmed">You have unsaved changes.</Text>}
    </Group>
  );
  return (
    <Box maw={680} w="100%" flex="none">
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
