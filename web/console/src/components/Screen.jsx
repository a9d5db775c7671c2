import { Group, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';

/** A screen's title row and body. `beside` follows the title, and `actions` sit at the right, the main one last. */
export function Screen({ title, beside, actions, children }) {
  useDocumentTitle(`${title} · Route Manager`);
  return (
    <>
      <Group gap="md" mih={36} flex="none">
        <Title order={1}>{title}</Title>
        {beside}
        <Group gap="xs" ml="auto">
          {actions}
        </Group>
      </Group>
      {children}
    </>
  );
}

export const Heading = ({ title, children }) => (
  <Group justify="space-between" mih={36} flex="none">
    <Title order={2}>{title}</Title>
    <Group gap="xs">{children}</Group>
  </Group>
);
