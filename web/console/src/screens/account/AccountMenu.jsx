import { Menu, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { fingerPrint, keyOutline, logOutOutline, personCircleOutline } from 'ionicons/icons';
import { call } from '../../api/http.js';
import { addPasskey } from '../../api/passkeys.js';
import { useAction } from '../../api/queries.js';
import { keepSession } from '../../api/session.js';
import { Icon } from '../../components/Icon.jsx';
import { mayLeave } from '../../forms/unsaved.js';
import { PasswordDialog } from './PasswordDialog.jsx';

async function signOut() {
  if (!(await mayLeave())) return;
  // This computer forgets the session even when the server can't be told.
  await Promise.allSettled([call('POST', '/auth/logout', { signal: AbortSignal.timeout(3000) })]);
  keepSession(null);
}

export function AccountMenu({ user, className }) {
  const [changingPassword, passwordDialog] = useDisclosure();
  const passkey = useAction(addPasskey, { done: 'Passkey added. Use it the next time you sign in.' });
  return (
    <>
      <Menu position="bottom-end" shadow="md" withinPortal={false} withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <UnstyledButton className={className} aria-label={`Account: ${user.displayName}`}>
            <Icon icon={personCircleOutline} size={22} />
            <span className="clip">{user.displayName}</span>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<Icon icon={fingerPrint} />} onClick={() => passkey.mutate()}>
            Add a passkey
          </Menu.Item>
          <Menu.Item leftSection={<Icon icon={keyOutline} />} onClick={passwordDialog.open}>
            Change password
          </Menu.Item>
          <Menu.Item leftSection={<Icon icon={logOutOutline} />} color="error" onClick={signOut}>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {changingPassword && <PasswordDialog onClose={passwordDialog.close} />}
    </>
  );
}
