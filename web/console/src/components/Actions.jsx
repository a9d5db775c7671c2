// Buttons that do their own work: one that writes to the server, and one that opens a dialog.
import { useDisclosure } from '@mantine/hooks';
import { useAction } from '../api/queries.js';
import { Press } from './Buttons.jsx';
import { ask } from './Questions.jsx';

/** Runs `action`, after asking `question` if there is one. `done` is the message for its success. */
export function ActionButton({ action, question, done, as: Button = Press, ...props }) {
  const write = useAction(action, { done });
  async function press() {
    if (!question || (await ask(question))) write.mutate();
  }
  return <Button loading={write.isPending} onClick={press} {...props} />;
}

/** `dialog(close)` draws the dialog, which lasts no longer than its button. */
export function DialogButton({ dialog, ...props }) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Press onClick={open} {...props} />
      {isOpen && dialog(close)}
    </>
  );
}
