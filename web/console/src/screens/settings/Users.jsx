import { useDisclosure } from '@mantine/hooks';
import { add } from 'ionicons/icons';
import { useIsAdmin, useUsers } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Heading } from '../../components/Screen.jsx';
import { Loaded } from '../../components/States.jsx';
import { capitalize } from '../../utils/format.js';
import { UserDialog } from './UserDialogs.jsx';
import { UserTable } from './UserTable.jsx';

const ROLE = { title: 'Role', width: 140, cell: (user) => capitalize(user.role) };

export function Users() {
  const [isAdding, adding] = useDisclosure();
  return (
    <>
      <Heading title="Users">
        {useIsAdmin() && (
          <Press main icon={add} onClick={adding.open}>
            Add user
          </Press>
        )}
      </Heading>
      <Loaded query={useUsers()} what="the users">
        {(users) => <UserTable label="Users" users={users} detail={ROLE} />}
      </Loaded>
      {isAdding && <UserDialog title="Add user" user={{ role: 'planner' }} onClose={adding.close} />}
    </>
  );
}
