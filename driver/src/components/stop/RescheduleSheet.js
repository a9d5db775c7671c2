import { LIMITS } from '@route-manager/core/limits';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { useState } from 'react';
import { words } from '../../i18n';
import { actions } from '../../store';
import { useAction } from '../hooks/useAction';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { MainButton } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export function RescheduleSheet({ stopId, onRescheduled, onClose }) {
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const { run, error, clearError } = useAction();

  const save = () =>
    run(async () => {
      await actions.reschedule(stopId, { reason, note });
      onRescheduled();
    });

  function choose(key) {
    setReason(key);
    clearError();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <MainButton label={words.stop.reschedule} icon="calendar-outline" onPress={save} />
    </>
  );

  return (
    <Sheet title={words.reschedule.title} onClose={onClose} unsaved={Boolean(note.trim())} footer={footer}>
      <Choices label={words.status.reason} labels={RESCHEDULE_REASONS} chosen={reason} onChoose={choose} />
      <Field label={words.reschedule.note} value={note} onChangeText={setNote} maxLength={LIMITS.noteChars} multiline />
    </Sheet>
  );
}
