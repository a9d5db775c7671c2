// Loading, empty and failed look different, and each says what to do next.
import { EmptyState, Group, Loader, Progress, Text } from '@mantine/core';
import { cloudOfflineOutline, refresh } from 'ionicons/icons';
import { Press } from './Buttons.jsx';
import { Icon } from './Icon.jsx';
import { Notice } from './Notice.jsx';

export const Empty = ({ icon, title, text, children, ...props }) => (
  <EmptyState variant="light" icon={<Icon icon={icon} size={36} />} title={title} description={text} py={48} {...props}>
    {children && <EmptyState.Actions>{children}</EmptyState.Actions>}
  </EmptyState>
);

export const Waiting = ({ children }) => (
  <Group role="status" justify="center" gap="sm" py={64} c="dimmed">
    <Loader size="sm" />
    {children}
  </Group>
);

/** Gives `children` the query's data. If a later refresh fails, the data stays, under a warning. */
export function Loaded({ query, what, children }) {
  const retry = (props) => (
    <Press icon={refresh} onClick={() => query.refetch()} loading={query.isFetching} {...props}>
      Try again
    </Press>
  );
  if (query.data === undefined) {
    if (!query.error) return <Waiting>Loading {what}…</Waiting>;
    return (
      <Empty
        role="alert"
        color="error"
        icon={cloudOfflineOutline}
        title={`Couldn't load ${what}`}
        text={query.error.message}
      >
        {retry()}
      </Empty>
    );
  }
  return (
    <>
      {query.error && (
        <Notice tone="warning" action={retry({ size: 'xs', color: 'warning', variant: 'outline' })}>
          What you see may be out of date. {query.error.message}
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}

export const ProgressBar = ({ label, percent }) => (
  <Group className="card" px="md" py={10} wrap="nowrap" flex="none">
    <Text fw={600} role="status" flex="none">
      {label}…
    </Text>
    <Progress aria-label={label} value={percent} flex={1} bg="var(--tint)" />
    <Text c="dimmed" w={44} ta="end">
      {Math.round(percent)}%
    </Text>
  </Group>
);
