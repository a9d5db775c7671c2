import { LIMITS } from '@route-manager/core/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { useLeaveQuestion } from '../components/hooks/useLeaveQuestion';
import { SignaturePad } from '../components/proof/SignaturePad';
import { Header } from '../components/ui/Header';
import { Button, MainButton } from '../components/ui/Button';
import { Dock } from '../components/ui/Dock';
import { Field } from '../components/ui/Field';
import { ErrorNotice } from '../components/ui/Notice';
import { Screen, Scroll } from '../components/ui/Screen';
import { describeError, words } from '../i18n';
import { Failure } from '../services/failure';
import { actions } from '../store';
import { hasRealStroke, signatureSvg } from '../utils/signature';

export function SignatureScreen({ navigation, stop }) {
  const [strokes, setStrokes] = useState([]);
  const [signerName, setSignerName] = useState('');
  const [drawing, setDrawing] = useState(false);
  const { run, error } = useAction();
  const { signature } = words;
  const { customerName } = stop.order;

  const signed = hasRealStroke(strokes);
  const { question, leaveSaved } = useLeaveQuestion(signature.discardQuestion, signed || signerName !== '');

  const save = () =>
    run(async () => {
      if (!signed) throw new Failure('stroke_missing');
      await actions.addProof(stop.id, { kind: 'signature', signerName, svg: signatureSvg(strokes) });
      leaveSaved();
    });

  const unsigned = error?.code === 'stroke_missing' && !signed;
  const unnamed = error?.code === 'name_missing' && !signerName.trim();
  const failed = error && !['stroke_missing', 'name_missing'].includes(error.code);
  const footer = (
    <Dock
      bar={
        <Button
          look="plain"
          icon="backspace-outline"
          label={signature.clear}
          guard
          onPress={() => setStrokes([])}
          style={styles.clear}
        />
      }
    >
      {(unsigned || failed) && <ErrorNotice error={error} />}
      <MainButton label={signature.save} icon="checkmark" onPress={save} />
    </Dock>
  );

  return (
    <Screen
      head={<Header title={words.proof.kinds.signature} subtitle={customerName} onBack={navigation.goBack} />}
      footer={footer}
    >
      <Scroll scrollEnabled={!drawing} alwaysBounceVertical={false}>
        <Field
          label={signature.name}
          value={signerName}
          onChangeText={setSignerName}
          maxLength={LIMITS.nameChars}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          error={unnamed && describeError(error)}
        />
        {signerName === '' && (
          <Button
            icon="person-outline"
            label={signature.useName(customerName)}
            lines={1}
            onPress={() => setSignerName(customerName)}
          />
        )}
        <SignaturePad strokes={strokes} onChange={setStrokes} onDrawing={setDrawing} invalid={unsigned} />
      </Scroll>
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clear: { flex: 1 },
});
