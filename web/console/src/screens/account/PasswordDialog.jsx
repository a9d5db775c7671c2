import { PasswordInput } from '@mantine/core';
import { password } from '@route-manager/core/schemas/user';
import { z } from 'zod';
import { api } from '../../api/http.js';
import { FormDialog } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';

const passwordChange = z.object({ currentPassword: z.string().min(1, 'is required'), newPassword: password });

export function PasswordDialog({ onClose }) {
  const form = useRuleForm({
    initialValues: { currentPassword: '', newPassword: '' },
    rule: passwordChange,
    fieldOf: { wrong_password: 'currentPassword' },
    save: (body) => api.post('/auth/password', body),
    done: 'Password changed.',
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title="Change password" onClose={onClose}>
      <PasswordInput
        {...form.field('currentPassword', 'Current password')}
        autoComplete="current-password"
        data-autofocus
      />
      <PasswordInput {...form.field('newPassword', 'New password')} autoComplete="new-password" />
    </FormDialog>
  );
}
