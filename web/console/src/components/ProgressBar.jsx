import { Group, Progress, Text } from '@mantine/core';

export const ProgressBar = ({ label, percent }) => (
  <Group px="md" py={10} bg="var(--tint)" bdrs="md" wrap="nowrap" flex="none">
    <Text fw={600} role="status" flex="none">
      {label}…
    </Text>
    <Progress aria-label={label} value={percent} flex={1} bg="white" />
    <Text c="dimmed" w={44} ta="end">
      {Math.round(percent)}%
    </Text>
  </Group>
);
