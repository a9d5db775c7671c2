import { asPrinted } from '@route-manager/core/scans';
import { useRef, useState } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { RESULT_LOOKS, ScanResults } from './ScanResults';
import { Viewfinder } from './Viewfinder';
import { Button, MainButton } from '../ui/Button';
import { Dock } from '../ui/Dock';
import { Field } from '../ui/Field';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { describeError, words } from '../../i18n';
import { colors, radii } from '../../theme';

// For a driver whose eyes are on the parcel.
const BUZZ_MS = 40;

function TypedCode({ onCode }) {
  const [code, setCode] = useState('');
  const [hint, setHint] = useState(null);
  const { run, error } = useAction();

  const add = () =>
    run(async () => {
      const result = await onCode(code);
      setHint(result === 'repeat' ? words.scanner.repeat(code.trim()) : null);
      // A hardware scanner may already be typing the next code.
      setCode((typed) => (typed.startsWith(code) ? typed.slice(code.length) : typed));
    });

  return (
    <View style={styles.typing}>
      <Field
        label={words.scanner.type}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={add}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        hint={hint}
        error={error && describeError(error)}
        accessory={<Button look="plain" label={words.scanner.add} guard onPress={add} />}
      />
    </View>
  );
}

/**
 * The camera over a list of `matches`, with a field to type a code. `onScan` records one. `ownerOf` gives the line under
 * a `{ code, stop }`, and `headlineOf` what to show in large type as it is scanned.
 */
export function Scanner({ title, summary, onScan, onDone, headlineOf, ...results }) {
  const [latest, setLatest] = useState(null);
  const [cameraError, setCameraError] = useState(null);
  // The camera reports a code many times a second, which must not queue up behind a slow disk.
  const saving = useRef(new Set());
  const { matches, labels } = results;
  const isTakenBack = latest?.result === 'unexpected' && !matches.unexpected.includes(latest.code);
  const headline = latest && headlineOf?.(latest);

  async function record(code, options) {
    const { result, stop } = await onScan(code, options);
    if (result !== 'repeat') {
      Vibration.vibrate(BUZZ_MS);
      setLatest({ code: code.trim(), result, stop });
      setCameraError(null);
    }
    return result;
  }

  function onCameraCode(code) {
    if (!code || saving.current.has(code)) return;
    saving.current.add(code);
    record(code, { camera: true })
      .catch(setCameraError)
      .finally(() => saving.current.delete(code));
  }

  const caption = latest && !isTakenBack && (
    <View style={styles.latest}>
      {headline && (
        <Text variant="display" style={styles.headline}>
          {headline}
        </Text>
      )}
      <Notice {...RESULT_LOOKS[latest.result]} text={`${labels[latest.result]}: ${asPrinted(latest.code)}`} pinned />
    </View>
  );
  const camera = (
    <Viewfinder
      title={title}
      advice={words.scanner.noCamera}
      onBack={onDone}
      onCode={onCameraCode}
      caption={caption}
      style={styles.camera}
    >
      <View style={styles.aim} />
    </Viewfinder>
  );
  const footer = (
    <Dock>
      <ErrorNotice error={cameraError} />
      {summary && (
        <Text variant="action" style={styles.summary}>
          {summary}
        </Text>
      )}
      <MainButton label={words.done} icon="checkmark" onPress={onDone} />
    </Dock>
  );

  return (
    <Screen head={camera} footer={footer}>
      <ScanResults {...results} header={<TypedCode onCode={(code) => record(code, { camera: false })} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The picture gives way when the keyboard takes the bottom of the screen.
  camera: { flex: 1, paddingBottom: 12 },
  aim: {
    position: 'absolute',
    top: '16%',
    bottom: '16%',
    left: '10%',
    right: '10%',
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.onBrand,
  },
  latest: { margin: 8, marginTop: 'auto', gap: 6 },
  headline: {
    alignSelf: 'center',
    paddingVertical: 4,
    paddingHorizontal: 18,
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  summary: { textAlign: 'center' },
  typing: { marginBottom: 14 },
});
