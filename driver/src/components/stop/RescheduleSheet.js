import { LIMITS } from '@route-manager/core/limits';
import { RESCHEDULE_REASONS } from '@route-manager/core/stop-state';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { words } from '../../i18n';
import { actions } from '../../store';
import { useAction } from '../hooks/useAction';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { MainButton } from '../ui/MainButton';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const ICONS = {
  nobody_home: 'home-outline',
  no_access: 'lock-closed-outline',
  wrong_address: 'map-outline',
  refused: 'hand-left-outline',
  damaged: 'warning-outline',
  missing_parcel: 'cube-outline',
  out_of_time: 'hourglass-outline',
  checked_in_by_mistake: 'arrow-undo-outline',
  other: 'ellipsis-horizontal',
};

// Two columns fit on a 360 dp phone, which keeps the last reason and the note on screen.
const REASON_WIDTH = 150;

export function RescheduleSheet({ stopId, onRescheduled, onClose }) {
  const [reason, setReason] = useState(null);
  const { fontScale } = useWindowDimensions();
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
      <View role="radiogroup" aria-label={words.status.reason} style={styles.reasons}>
        {Object.entries(RESCHEDULE_REASONS).map(([key, label]) => (
          <Button
            key={key}
            role="radio"
            aria-checked={key === reason}
            label={label}
            icon={key === reason ? 'checkmark-circle' : ICONS[key]}
            look={key === reason ? 'filled' : 'tinted'}
            onPress={() => choose(key)}
            align="left"
            style={[styles.reason, { flexBasis: REASON_WIDTH * fontScale }]}
          />
        ))}
      </View>
      <Field label={words.reschedule.note} value={note} onChangeText={setNote} maxLength={LIMITS.noteChars} multiline />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  reason: { flexGrow: 1, minHeight: 52 },
});
