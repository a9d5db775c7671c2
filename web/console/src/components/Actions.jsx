// Buttons that do their own work: they write to the server, open a dialog or go to another screen.
import { useDisclosure } from '@mantine/hooks';
import { Link } from 'wouter';
import { useAction } from '../api/queries.js';
import { useLinkTo } from '../utils/chosen-date.js';
import { Press } from './Buttons.jsx';
import { ask } from './Questions.jsx';

/** Runs `action`, after asking `question` if there is one. `done` is the message for its success. */
export function ActionButton({ action, question, done, ...props }) {
  const write = useAction(action, { done });
  async function press() {
    if (!question || (await ask(question))) write.mutate();
  }
  return <Press loading={write.isPending} onClick={press} {...props} />;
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

/** Goes to the screen at `to`, on the chosen date. */
export const LinkButton = ({ to, ...props }) => (
  <Press component={Link} href={useLinkTo()(to)} flex="none" {...props} />
);
