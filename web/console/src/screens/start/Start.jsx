// An org with no vehicle yet is shown what to do first. Any other goes straight to its orders.
import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { busOutline, checkmark, cubeOutline, homeOutline, mapOutline, personOutline } from 'ionicons/icons';
import { Redirect } from 'wouter';
import { useOrg, useUsers, useVehicles } from '../../api/queries.js';
import { LinkButton } from '../../components/Actions.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Loaded } from '../../components/States.jsx';

export function Start() {
  return (
    <Loaded query={useVehicles()} what="the console">
      {(vehicles) => (vehicles.length > 0 ? <Redirect to="/orders" replace /> : <FirstSteps />)}
    </Loaded>
  );
}

function FirstSteps() {
  const hasDepot = Boolean(useOrg().depot);
  const hasDriver = useUsers().data?.some((user) => user.role === 'driver');
  return (
    <Screen title="Get started">
      <Text c="dimmed">Five steps take you to your first dispatched route.</Text>
      <Stack component="ol" gap="xs" maw={720} p={0} m={0}>
        <Step
          icon={homeOutline}
          title="Set your depot"
          text="Routes start and end there."
          screen="Settings"
          done={hasDepot}
        />
        <Step
          icon={personOutline}
          title="Add a driver"
          text="They sign in on the phone app."
          screen="Fleet"
          done={hasDriver}
        />
        <Step
          icon={busOutline}
          title="Add a vehicle"
          text="Give it a capacity, a shift and its usual driver."
          screen="Fleet"
        />
        <Step icon={cubeOutline} title="Add orders" text="Type them in, or import a spreadsheet." screen="Orders" />
        <Step
          icon={mapOutline}
          title="Optimize and dispatch"
          text="Each route goes to its driver’s phone."
          screen="Plan"
        />
      </Stack>
    </Screen>
  );
}

const Step = ({ icon, title, text, screen, done }) => (
  <Group component="li" className="card" p="md" bg={done ? 'var(--success-ground)' : undefined} wrap="nowrap">
    <ThemeIcon variant="light" color={done ? 'success' : 'brand'} size={46}>
      <Icon icon={done ? checkmark : icon} size={22} />
    </ThemeIcon>
    <Stack gap={0} flex={1}>
      <Text size="md" fw={600}>
        {title}
      </Text>
      <Text c="dimmed">{text}</Text>
    </Stack>
    {done ? (
      <Text fw={600} c="success">
        Done
      </Text>
    ) : (
      <LinkButton to={`/${screen.toLowerCase()}`}>Open {screen}</LinkButton>
    )}
  </Group>
);
