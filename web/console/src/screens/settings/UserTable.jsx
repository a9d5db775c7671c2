import { add, banOutline, checkmarkCircle, createOutline, keyOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useIsAdmin, useUsers } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { actionsColumn, Clipped, DataTable } from '../../components/DataTable.jsx';
import { ask } from '../../components/Questions.jsx';
import { Heading } from '../../components/Screen.jsx';
import { Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { capitalize } from '../../utils/format.js';
import { ResetPasswordDialog, UserDialog } from './UserDialogs.jsx';

const ACTIVE = { tone: 'success', icon: checkmarkCircle, label: 'Active' };
const INACTIVE = { tone: 'neutral', icon: banOutline, label: 'Deactivated' };

/** `detail` is a column to show after the email. */
export function UserTable({ label, users, detail }) {
  const isAdmin = useIsAdmin();
  const [editing, setEditing] = useState(null);
  const [resetting, setResetting] = useState(null);
  const toggle = useAction((user) => api.patch(`/users/${user.id}`, { active: !user.active }));

  async function askToToggle(user) {
    const question = {
      title: `Deactivate ${user.displayName}?`,
      text: 'They are signed out everywhere, and can’t sign in or send unsent work until you activate them again.',
      yes: 'Deactivate',
      danger: true,
    };
    if (!user.active || (await ask(question))) toggle.mutate(user);
  }

  const buttons = (user) => (
    <>
      <IconPress icon={createOutline} label={`Edit ${user.displayName}`} onClick={() => setEditing(user)} />
      <IconPress
        icon={keyOutline}
        label={`Reset the password of ${user.displayName}`}
        onClick={() => setResetting(user)}
      />
      <Press size="xs" variant="subtle" w={104} onClick={() => askToToggle(user)}>
        {user.active ? 'Deactivate' : 'Activate'}
      </Press>
    </>
  );

  const columns = [
    { title: 'Name', cell: (user) => <Clipped>{user.displayName}</Clipped> },
    { title: 'Email', cell: (user) => <Clipped>{user.email}</Clipped> },
    detail,
    { title: 'Status', width: 150, cell: (user) => <Tag {...(user.active ? ACTIVE : INACTIVE)} /> },
    isAdmin && actionsColumn(200, buttons),
  ];
  return (
    <>
      <DataTable label={label} columns={columns.filter(Boolean)} rows={users} />
      {editing && <UserDialog title="Edit user" user={editing} onClose={() => setEditing(null)} />}
      {resetting && <ResetPasswordDialog user={resetting} onClose={() => setResetting(null)} />}
    </>
  );
}

const ROLE = { title: 'Role', width: 140, cell: (user) => capitalize(user.role) };

export function Users() {
  const newUser = (close) => <UserDialog title="Add user" user={{ role: 'planner' }} onClose={close} />;
  return (
    <>
      <Heading title="Users">
        {useIsAdmin() && (
          <DialogButton main icon={add} dialog={newUser}>
            Add user
          </DialogButton>
        )}
      </Heading>
      <Loaded query={useUsers()} what="the users">
        {(users) => <UserTable label="Users" users={users} detail={ROLE} />}
      </Loaded>
    </>
  );
}
