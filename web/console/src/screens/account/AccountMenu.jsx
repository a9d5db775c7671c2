import { Menu, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { fingerPrint, keyOutline, logOutOutline, personCircleOutline } from 'ionicons/icons';
import { call } from '../../api/http.js';
import { keepSession } from '../../api/session.js';
import { Icon } from '../../components/Icon.jsx';
import { ask } from '../../components/Questions.jsx';
import { mayLeave } from '../../forms/unsaved.js';
import { countOf } from '../../utils/format.js';
import { useWaitingRows } from '../import/waiting-rows.js';
import { PasskeysDialog } from './PasskeysDialog.jsx';
import { PasswordDialog } from './PasswordDialog.jsx';

const askToForget = (rows) =>
  ask({
    title: 'Sign out?',
    text: `${countOf(rows.length, 'imported row')} with no pin will be forgotten. Import the file again to bring them back.`,
    yes: 'Sign out',
    no: 'Stay',
    danger: true,
  });

async function signOut(waitingRows) {
  if (waitingRows.length > 0 && !(await askToForget(waitingRows))) return;
  if (!(await mayLeave())) return;
  // This computer forgets the session even when the server can't be told.
  await Promise.allSettled([call('POST', '/auth/logout', { signal: AbortSignal.timeout(3000) })]);
  keepSession(null);
}

export function AccountMenu({ user, className }) {
  const [changingPassword, passwordDialog] = useDisclosure();
  const [showsPasskeys, passkeysDialog] = useDisclosure();
  const { rows } = useWaitingRows();
  return (
    <>
      <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <UnstyledButton className={className} aria-label={`Account: ${user.displayName}`}>
            <Icon icon={personCircleOutline} size={22} />
            <span className="clip">{user.displayName}</span>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<Icon icon={fingerPrint} />} onClick={passkeysDialog.open}>
            Passkeys
          </Menu.Item>
          <Menu.Item leftSection={<Icon icon={keyOutline} />} onClick={passwordDialog.open}>
            Change password
          </Menu.Item>
          <Menu.Item leftSection={<Icon icon={logOutOutline} />} color="error" onClick={() => signOut(rows)}>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {showsPasskeys && <PasskeysDialog onClose={passkeysDialog.close} />}
      {changingPassword && <PasswordDialog onClose={passwordDialog.close} />}
    </>
  );
}
