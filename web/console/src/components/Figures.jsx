import { Group, Stack, Text } from '@mantine/core';

/** A row of headline figures, from `[label, value, tone]`, with any notices in `children` beside it. */
export const Figures = ({ label, figures, children }) => (
  <Group gap="sm" align="stretch" flex="none">
    <Group
      component="dl"
      aria-label={label}
      m={0}
      gap="4px 32px"
      px="md"
      py={8}
      bg="var(--tint)"
      bdrs="lg"
      flex="1 1 auto"
    >
      {figures.map(([name, value, tone]) => (
        <div key={name}>
          <Text component="dt" size="xs" c="dimmed">
            {name}
          </Text>
          <Text component="dd" m={0} fz="lg" fw={700} c={tone}>
            {value}
          </Text>
        </div>
      ))}
    </Group>
    <Stack className="beside-figures" gap={4} flex="99 1 380px">
      {children}
    </Stack>
  </Group>
);
