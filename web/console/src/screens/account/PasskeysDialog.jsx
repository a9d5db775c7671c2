import { Group, Stack, Text } from '@mantine/core';
import { add, fingerPrint } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { addPasskey } from '../../api/passkeys.js';
import { useClock, useGet } from '../../api/queries.js';
import { ActionButton } from '../../components/Actions.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Loaded } from '../../components/States.jsx';

const QUESTION = {
  title: 'Remove this passkey?',
  text: 'It will no longer sign you in. To sign out a device that is signed in now, change your password too.',
  yes: 'Remove',
  danger: true,
};

function Passkey({ passkey: { id, createdAt, lastUsedAt } }) {
  const clock = useClock();
  const remove = () => api.delete(`/auth/passkeys?${new URLSearchParams({ id })}`);
  return (
    <Group component="li" wrap="nowrap" gap="sm">
      <Icon icon={fingerPrint} size={22} />
      <Stack gap={0} flex={1}>
        <Text fw={600}>Added {clock.dateAndTime(createdAt)}</Text>
        {lastUsedAt && <Text c="dimmed">Last used {clock.dateAndTime(lastUsedAt)}</Text>}
      </Stack>
      <ActionButton size="xs" variant="subtle" question={QUESTION} action={remove} done="Passkey removed.">
        Remove
      </ActionButton>
    </Group>
  );
}

export function PasskeysDialog({ onClose }) {
  const query = useGet('/auth/passkeys');
  return (
    <Dialog title="Passkeys" onClose={onClose}>
      <Loaded query={query} what="your passkeys">
        {({ passkeys }) =>
          passkeys.length > 0 ? (
            <Stack component="ul" gap="sm" m={0} p={0}>
              {passkeys.map((passkey) => (
                <Passkey key={passkey.id} passkey={passkey} />
              ))}
            </Stack>
          ) : (
            <Text c="dimmed">You have none yet. A passkey signs you in with your fingerprint, face or PIN.</Text>
          )
        }
      </Loaded>
      <ActionButton
        main
        icon={add}
        ml="auto"
        action={addPasskey}
        done="Passkey added. Use it the next time you sign in."
      >
        Add a passkey
      </ActionButton>
    </Dialog>
  );
}
