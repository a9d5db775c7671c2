// A dialog is open for as long as it is rendered. Dialogs can lie on one another, and Escape closes only the top one.
import { Drawer, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Press } from './Buttons.jsx';

const closers = [];

// Mantine marks a field whose list is open, since Escape belongs to that list.
addEventListener(
  'keydown',
  (event) => event.key === 'Escape' && event.target.dataset?.mantineStopPropagation !== 'true' && closers.at(-1)?.(),
  { capture: true },
);

/** With `side`, it slides in at the right. With no `onClose`, it can't be dismissed. */
export function Dialog({ title, side, size = 'md', onClose, children }) {
  const [opener] = useState(document.activeElement);
  const close = useEffectEvent(() => onClose?.());
  useEffect(() => {
    const closer = () => close();
    closers.push(closer);
    return () => {
      closers.splice(closers.indexOf(closer), 1);
      opener?.focus();
    };
  }, [opener]);

  const Kind = side ? Drawer : Modal;
  const placement = side ? { position: 'right', offset: 8 } : { yOffset: '6dvh' };
  return (
    <Kind.Root opened onClose={() => onClose?.()} closeOnEscape={false} size={size} padding="lg" {...placement}>
      <Kind.Overlay backgroundOpacity={0.35} />
      <Kind.Content>
        <Kind.Header role="none">
          <Kind.Title ff="heading" fw="var(--heading-font-weight)" fz="xl" lh={1.3}>
            {title}
          </Kind.Title>
          {onClose && <Kind.CloseButton aria-label="Close" size="lg" />}
        </Kind.Header>
        <Kind.Body component={Stack} gap="sm">
          {children}
        </Kind.Body>
      </Kind.Content>
    </Kind.Root>
  );
}

/** A dialog's last row: a button that leaves it, and the main one, which takes the other props. */
export const DialogFooter = ({ cancel = 'Cancel', onCancel, ...main }) => (
  <Group justify="end" gap="xs" mt="xs">
    <Press onClick={onCancel}>{cancel}</Press>
    <Press main {...main} />
  </Group>
);
