import { LIMITS } from '@route-manager/core/limits';
import { useState } from 'react';
import { describeError, words } from '../../i18n';
import { actions } from '../../store';
import { useAction } from '../hooks/useAction';
import { Field } from '../ui/Field';
import { MainButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export function NoteSheet({ stopId, savedText, onClose }) {
  const [text, setText] = useState(savedText);
  const { run, error } = useAction();

  const save = () =>
    run(async () => {
      await actions.addProof(stopId, { kind: 'note', text });
      onClose();
    });

  return (
    <Sheet
      title={words.proof.kinds.note}
      onClose={onClose}
      unsaved={text.trim() !== savedText}
      footer={<MainButton label={words.proof.saveNote} icon="checkmark" onPress={save} />}
    >
      <Field
        label={words.proof.noteField}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.noteChars}
        hint={`${text.length} / ${LIMITS.noteChars}`}
        error={error && describeError(error)}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
