import { words } from '../../i18n';
import { Button, MainButton } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** One question, with its answer as the main button. */
export function ConfirmSheet({ title, body, confirm, danger, cancel = words.cancel, onConfirm, onClose }) {
  const footer = (
    <>
      <MainButton label={confirm} danger={danger} onPress={onConfirm} />
      <Button label={cancel} look="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {body && <Text>{body}</Text>}
    </Sheet>
  );
}
