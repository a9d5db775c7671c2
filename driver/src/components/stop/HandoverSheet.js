import { LIMITS } from '@route-manager/core/limits';
import { HANDOVERS } from '@route-manager/core/stop-state';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions } from '../../store';
import { useAction } from '../hooks/useAction';
import { Button, MainButton } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

/** Who or what the delivery was left with. The usual details take one tap, since a driver can rarely type. */
export function HandoverSheet({ stopId, saved, onClose }) {
  const [to, setTo] = useState(saved?.to ?? null);
  const [detail, setDetail] = useState(saved?.detail ?? '');
  const { run, error, clearError } = useAction();
  const { handover } = words;
  const usual = handover.usualDetails[to] ?? [];
  const isTyped = detail.trim() !== '' && !usual.includes(detail);

  const save = (chosen) => run(() => actions.chooseHandover(stopId, chosen).then(onClose));

  function choose(key) {
    setTo(key);
    if (!isTyped) setDetail('');
    clearError();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <MainButton label={words.save} icon="checkmark" onPress={() => save({ to, detail })} />
      {saved && <Button look="plain" label={handover.clear} guard onPress={() => save({})} />}
    </>
  );

  return (
    <Sheet title={handover.title} onClose={onClose} unsaved={isTyped && detail !== saved?.detail} footer={footer}>
      <Choices label={handover.title} labels={HANDOVERS} chosen={to} onChoose={choose} />
      <Field
        label={handover.detail}
        value={detail}
        onChangeText={setDetail}
        maxLength={LIMITS.handoverChars}
        returnKeyType="done"
      />
      <View style={styles.usual}>
        {usual.map((text) => (
          <Button
            key={text}
            label={text}
            look={text === detail ? 'filled' : 'tinted'}
            onPress={() => setDetail(text)}
            style={styles.detail}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  usual: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  detail: { flexGrow: 1, maxWidth: '100%' },
});
