import { ActionIcon, Button } from '@mantine/core';
import { Icon } from './Icon.jsx';

/** A screen or dialog has one `main` button. */
export const Press = ({ icon, main, ...props }) => (
  <Button variant={main ? 'filled' : 'light'} leftSection={icon && <Icon icon={icon} />} {...props} />
);

export const IconPress = ({ icon, label, ...props }) => (
  <ActionIcon variant="subtle" size={32} aria-label={label} title={label} {...props}>
    <Icon icon={icon} />
  </ActionIcon>
);
