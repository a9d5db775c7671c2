import { matchScans } from '@route-manager/core/scans';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { RESULT_LOOKS, ScanResults } from '../components/stop/ScanResults';
import { Viewfinder } from '../components/stop/Viewfinder';
import { Button } from '../components/ui/Button';
import { Dock } from '../components/ui/Dock';
import { Field } from '../components/ui/Field';
import { MainButton } from '../components/ui/MainButton';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { describeError, words } from '../i18n';
import { buzz } from '../services/haptics';
import { actions, useVisit } from '../store';
import { styles } from '../styles/ScannerScreen.styles';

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
        accessory={<Button look="plain" label={words.scanner.add} onPress={add} />}
      />
    </View>
  );
}

export function ScannerScreen({ navigation, stop }) {
  const { scans } = useVisit(stop.id);
  const [latest, setLatest] = useState(null);
  const [cameraError, setCameraError] = useState(null);
  // The camera reports a code many times a second, which must not queue up behind a slow disk.
  const saving = useRef(new Set());
  const { barcodes } = stop.order;
  const matches = matchScans(barcodes, scans);

  async function record(code, options) {
    const { result } = await actions.scan(stop.id, code, options);
    if (result !== 'repeat') {
      buzz();
      setLatest({ code: code.trim(), result });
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

  const camera = (
    <Viewfinder
      title={words.scanner.count(matches.matched.length, barcodes.length)}
      advice={words.scanner.noCamera}
      onBack={navigation.goBack}
      onCode={onCameraCode}
      style={styles.camera}
    >
      <View style={styles.aim} />
      {latest && (
        <View style={styles.latest}>
          <Notice
            {...RESULT_LOOKS[latest.result]}
            text={`${words.scanner.results[latest.result]}: ${latest.code}`}
            pinned
          />
        </View>
      )}
    </Viewfinder>
  );
  const footer = (
    <Dock>
      <ErrorNotice error={cameraError} />
      <MainButton label={words.done} icon="checkmark" onPress={navigation.goBack} />
    </Dock>
  );

  return (
    <Screen head={camera} footer={footer}>
      <ScanResults matches={matches} header={<TypedCode onCode={(code) => record(code, { camera: false })} />} />
    </Screen>
  );
}
