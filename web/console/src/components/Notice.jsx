import { Group, Text } from '@mantine/core';
import { tones } from '@route-manager/core/tokens';
import { alertCircle, checkmarkCircle, informationCircle, warning } from 'ionicons/icons';
import { Icon } from './Icon.jsx';

const ICONS = { neutral: informationCircle, success: checkmarkCircle, warning, error: alertCircle };

/** A sentence or two on a tinted ground, with an optional button at its right. */
export const Notice = ({ tone = 'neutral', action, children, ...props }) => (
  <Group
    role={tone === 'error' ? 'alert' : 'status'}
    gap="xs"
    wrap="nowrap"
    px="sm"
    py={8}
    bdrs="md"
    bg={tone === 'neutral' ? 'white' : tones[tone].ground}
    c={tones[tone].text}
    className="notice"
    {...props}
  >
    <Icon icon={ICONS[tone]} />
    <Text component="div" flex={1}>
      {children}
    </Text>
    {action}
  </Group>
);
