import { Box, Image, PasswordInput, Stack, Text, TextInput, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { requiredText } from '@route-manager/core/schemas/fields';
import { useMutation } from '@tanstack/react-query';
import { fingerPrint, logInOutline } from 'ionicons/icons';
import { z } from 'zod';
import { api, call } from '../../api/http.js';
import { signInWithPasskey } from '../../api/passkeys.js';
import { refreshAll } from '../../api/queries.js';
import { keepSession } from '../../api/session.js';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Form } from '../../forms/Form.jsx';
import { useRuleForm } from '../../forms/useRuleForm.js';
import mark from '../../mark.svg';

const GUTTER = 'max(16px, 50% - 190px)';

const credentials = z.object({ email: requiredText(254), password: z.string().min(1, 'is required') });

async function begin({ token, user }) {
  if (user.role === 'driver') {
    await call('POST', '/auth/logout', { token });
    throw new Error('This is a driver’s account. Drivers sign in on the phone app.');
  }
  keepSession({ token, user });
}

function SignInForm({ knownEmail = '' }) {
  const form = useRuleForm({
    initialValues: { email: knownEmail, password: '' },
    rule: credentials,
    save: (body) => api.post('/auth/login', body).then(begin),
    guarded: false,
  });
  const passkey = useMutation({ mutationFn: () => signInWithPasskey().then(begin), onSuccess: refreshAll });
  const buttons = (
    <Stack gap="xs" mt="xs">
      <Press main type="submit" size="md" icon={logInOutline} loading={form.submitting} onClick={passkey.reset}>
        Sign in
      </Press>
      <Press size="md" icon={fingerPrint} loading={passkey.isPending} onClick={() => passkey.mutate()}>
        Use a passkey
      </Press>
      {passkey.error && <Notice tone="error">{passkey.error.message}</Notice>}
    </Stack>
  );
  return (
    <Form form={form} buttons={buttons}>
      <TextInput {...form.field('email', 'Email')} size="md" type="email" autoComplete="username" />
      <PasswordInput {...form.field('password', 'Password')} size="md" autoComplete="current-password" />
    </Form>
  );
}

export function SignIn() {
  useDocumentTitle('Sign in · Route Manager');
  return (
    <main>
      <Box bg="brand" c="white" px={GUTTER} pt="12dvh" pb={56}>
        <Image src={mark} alt="" w={56} h={56} bd="2px solid" radius="lg" />
        <Title order={1} fz="var(--size-display)" mt="xs">
          Route Manager
        </Title>
        <Text size="md" c="var(--on-brand-muted)">
          Plan, dispatch and follow the day’s deliveries
        </Text>
      </Box>
      <Box bg="var(--page)" bdrs="var(--radius-sheet)" mt={-28} px={GUTTER} py={28}>
        <SignInForm />
        <Text size="xs" c="dimmed" ta="center" mt="md">
          Forgot your password? An admin can reset it.
        </Text>
      </Box>
    </main>
  );
}

export const SessionEndedDialog = ({ email: knownEmail }) => (
  <Dialog title="Sign in again">
    <Text>Your session has ended. Anything you were typing is still here.</Text>
    <SignInForm knownEmail={knownEmail} />
  </Dialog>
);
