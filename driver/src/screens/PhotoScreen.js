import { LIMITS } from '@route-manager/core/limits';
import { useRef, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../components/hooks/useAction';
import { useLeaveQuestion } from '../components/hooks/useLeaveQuestion';
import { NoticeLine } from '../components/route/NoticeLine';
import { Viewfinder } from '../components/stop/Viewfinder';
import { Button } from '../components/ui/Button';
import { ErrorNotice } from '../components/ui/Notice';
import { Touchable } from '../components/ui/Touchable';
import { words } from '../i18n';
import { actions, useVisit } from '../store';
import { colors, gap, gutter, radii } from '../theme';

const Shutter = ({ busy, disabled, onPress }) => (
  <Touchable
    aria-label={words.camera.shutter}
    guard
    disabled={disabled || busy}
    onPress={onPress}
    style={[styles.ring, disabled && styles.unavailable]}
  >
    <View style={styles.shutter}>{busy && <ActivityIndicator color={colors.brand} aria-hidden />}</View>
  </Touchable>
);

/** A photo is taken live, then accepted or retaken. */
export function PhotoScreen({ navigation, stop }) {
  const insets = useSafeAreaInsets();
  const { proofs } = useVisit(stop.id);
  const [number] = useState(proofs.filter((proof) => proof.kind === 'photo').length + 1);
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [photo, setPhoto] = useState(null);
  const { run, busy, error, clearError } = useAction({ slow: true });
  const { question, leaveSaved } = useLeaveQuestion(words.camera.discardQuestion, Boolean(photo));

  const take = () => run(async () => setPhoto(await camera.current.takePhoto()));
  const accept = () =>
    run(async () => {
      await actions.addProof(stop.id, { kind: 'photo', ...photo });
      leaveSaved();
    });

  function retake() {
    setPhoto(null);
    clearError();
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Viewfinder
        cameraRef={camera}
        title={words.camera.title(number, LIMITS.photosPerStop)}
        advice={words.camera.noCamera}
        onBack={navigation.goBack}
        onReady={() => setReady(true)}
        style={styles.camera}
      >
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            accessible
            aria-label={words.camera.preview}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.preview]}
          />
        )}
      </Viewfinder>
      <NoticeLine />
      <View style={styles.foot}>
        <ErrorNotice error={photo ? error : error && { code: 'photo_failed' }} />
        <View style={styles.controls}>
          {photo ? (
            <>
              <Button
                look="veiled"
                icon="refresh"
                label={words.camera.retake}
                guard
                onPress={retake}
                style={styles.choice}
              />
              <Button
                look="white"
                icon="checkmark"
                label={words.camera.accept}
                guard
                onPress={accept}
                style={styles.choice}
              />
            </>
          ) : (
            <Shutter busy={busy} disabled={!ready} onPress={take} />
          )}
        </View>
      </View>
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  camera: { flex: 1 },
  preview: { backgroundColor: colors.text },
  foot: { padding: gutter, gap },
  controls: { minHeight: 80, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap },
  ring: { width: 80, height: 80, padding: 5, borderRadius: radii.round, borderWidth: 4, borderColor: colors.onBrand },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.onBrand },
  unavailable: { opacity: 0.3 },
  choice: { flex: 1, minHeight: 56, borderRadius: radii.medium },
});
