import { Group } from '@mantine/core';
import { Link, Redirect } from 'wouter';
import { useIsAdmin } from '../../api/queries.js';
import { Press } from '../../components/Buttons.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useLinkTo } from '../../utils/chosen-date.js';
import { CompanySettings } from './CompanySettings.jsx';
import { CustomerSettings } from './CustomerSettings.jsx';
import { DriverAppSettings } from './DriverAppSettings.jsx';
import { Users } from './UserTable.jsx';

const SECTIONS = [
  { name: 'depot', label: 'Company and depot', Section: CompanySettings },
  { name: 'customers', label: 'Notifications', Section: CustomerSettings },
  { name: 'driver-app', label: 'Driver app', Section: DriverAppSettings },
  { name: 'users', label: 'Users', Section: Users },
];

export function Settings({ params }) {
  const linkTo = useLinkTo();
  const isAdmin = useIsAdmin();
  const current = SECTIONS.find(({ name }) => name === (params.section ?? SECTIONS[0].name));
  if (!current) return <Redirect to="/settings" replace />;
  const sections = (
    <Group component="nav" aria-label="Settings" gap={4}>
      {SECTIONS.map(({ name, label }) => (
        <Press
          key={name}
          component={Link}
          href={linkTo(`/settings/${name}`)}
          variant={name === current.name ? 'light' : 'subtle'}
          color={name === current.name ? 'brand' : 'neutral'}
          aria-current={name === current.name && 'page'}
          className="tab"
        >
          {label}
        </Press>
      ))}
    </Group>
  );
  return (
    <Screen title="Settings" beside={sections}>
      {!isAdmin && <Notice>Only an admin can change settings.</Notice>}
      <current.Section />
    </Screen>
  );
}
