import { NativeSelect, PasswordInput, Text, TextInput } from '@mantine/core';
import { LIMITS } from '@route-manager/core/limits';
import { ROLES, userChanges, userInput } from '@route-manager/core/schemas/user';
import { api } from '../../api/http.js';
import { FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import { changedFields } from '../../forms/values.js';
import { capitalize } from '../../utils/format.js';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: capitalize(role) }));
const ROLE_HINTS = {
  driver: 'Uses the phone app, and sees only their own routes.',
  planner: 'Uses this console, and can read settings.',
  admin: 'Uses this console, and can change settings and users.',
};

const NewPassword = ({ form, label, ...props }) => (
  <PasswordInput
    {...form.field('password', label)}
    autoComplete="new-password"
    description={`At least ${LIMITS.passwordMinChars} characters. It isn’t emailed, so pass it on yourself.`}
    {...props}
  />
);

/** Edits `user` when it has an id, and otherwise adds one with its role. */
export function UserDialog({ title, user, onClose }) {
  const { id, displayName = '', email = '', role } = user;
  const form = useRuleForm({
    initialValues: { displayName, email, phone: user.phone ?? '', role, ...(!id && { password: '' }) },
    rule: id ? userChanges : userInput,
    fieldOf: { last_admin: 'role' },
    save: (body, values, before) =>
      id ? api.patch(`/users/${id}`, changedFields(before, values)) : api.post('/users', body),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <TextInput {...form.field('displayName', 'Name')} data-autofocus />
      <TextInput {...form.field('email', 'Email')} type="email" />
      <TextInput {...form.field('phone', 'Phone')} type="tel" placeholder="Optional" />
      {!id && <NewPassword form={form} label="Password" />}
      <NativeSelect {...form.field('role', 'Role')} data={ROLE_OPTIONS} description={ROLE_HINTS[form.values.role]} />
    </FormDialog>
  );
}

export function ResetPasswordDialog({ user, onClose }) {
  const form = useRuleForm({
    initialValues: { password: '' },
    rule: userChanges,
    save: (body) => api.patch(`/users/${user.id}`, body),
    done: `Password reset. ${user.displayName} ${user.active ? 'must sign in again' : 'can sign in once activated'}.`,
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={`Reset the password of ${user.displayName}`} onClose={onClose}>
      <Text>
        This signs them out everywhere and removes their passkeys. If wrong passwords have locked them out, the new one
        works at once.
      </Text>
      <NewPassword form={form} label="New password" data-autofocus />
    </FormDialog>
  );
}
