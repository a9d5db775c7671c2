import { Group, Text } from '@mantine/core';
import { createCell, useCell } from '../utils/cell.js';
import { Press } from './Buttons.jsx';
import { Dialog } from './Dialog.jsx';

const open = createCell(null);

/** Asks `{ title, text, yes, no, danger }`, and resolves to whether the answer was yes. */
export const ask = (question) => new Promise((resolve) => open.set({ ...question, resolve }));

export function Questions() {
  const question = useCell(open);
  if (!question) return null;
  const answer = (yes) => {
    open.set(null);
    question.resolve(yes);
  };
  return (
    <Dialog title={question.title} onClose={() => answer(false)}>
      <Text className="as-typed">{question.text}</Text>
      <Group justify="end" gap="xs" mt="xs">
        <Press data-autofocus onClick={() => answer(false)}>
          {question.no ?? (question.danger ? 'Keep' : 'Cancel')}
        </Press>
        <Press main color={question.danger ? 'error' : 'brand'} onClick={() => answer(true)}>
          {question.yes}
        </Press>
      </Group>
    </Dialog>
  );
}
