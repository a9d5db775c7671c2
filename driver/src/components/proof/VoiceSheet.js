import { LIMITS } from '@route-manager/core/limits';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { actions } from '../../store';
import { colors, tones } from '../../theme';
import { formatSeconds } from '../../utils/format';
import { lazyModule } from '../hooks/lazyModule';
import { useAction } from '../hooks/useAction';
import { Icon } from '../ui/Icon';
import { MainButton } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showError } from '../ui/Toast';

const useAudioModule = lazyModule(() => import('../../services/audio'));

function Recording({ useRecording, stopId, onClose }) {
  const [take, setTake] = useState(null);
  const { run, error } = useAction();
  const { proof } = words;

  useEffect(() => {
    const note = (at) => void actions.noteRecording(at).catch(showError);
    note(stopId);
    return () => note(null);
  }, [stopId]);

  const save = (recorded) =>
    run(async () => {
      setTake(recorded);
      await actions.addProof(stopId, { kind: 'voice', ...recorded });
      onClose();
    });

  function fail() {
    showError({ code: 'recording_failed' });
    onClose();
  }

  const { seconds, stop } = useRecording({ onRecorded: save, onError: fail });
  const live = seconds !== null && !take;
  const tone = live ? tones.error : tones.neutral;

  const footer = (
    <>
      <ErrorNotice error={error} />
      {error ? (
        <MainButton label={words.tryAgain} icon="refresh" onPress={() => save(take)} />
      ) : (
        <MainButton label={proof.stopRecording} icon="stop" busy={!live} onPress={stop} />
      )}
    </>
  );

  return (
    <Sheet title={proof.kinds.voice} onClose={live ? stop : onClose} unsaved={Boolean(error)} footer={footer}>
      <View style={styles.meter}>
        <Icon name="mic" size="large" color={tone.text} />
        <Text variant="label" role="status" color={tone.text}>
          {take ? proof.recorded : live ? proof.recording : proof.starting}
        </Text>
        <Text variant="display" role="timer" style={styles.digits}>
          {formatSeconds(seconds ?? 0)}
        </Text>
        <Text variant="caption" color={colors.muted}>
          {proof.recordingLimit(formatSeconds(LIMITS.voiceSec))}
        </Text>
      </View>
    </Sheet>
  );
}

/** Records from the moment it opens. Closing it saves what was said, and a take that fails to save is kept to try again. */
export function VoiceSheet(props) {
  const { module: audio, error } = useAudioModule();
  if (error) {
    return (
      <Sheet title={words.proof.kinds.voice} onClose={props.onClose}>
        <ErrorNotice error={error} />
      </Sheet>
    );
  }
  return audio ? <Recording useRecording={audio.useRecording} {...props} /> : null;
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: 6 },
  digits: { fontVariant: ['tabular-nums'] },
});
