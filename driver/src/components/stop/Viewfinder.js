import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError, words } from '../../i18n';
import { colors, gap, gutter, radii, veils } from '../../theme';
import { lazyModule } from '../hooks/lazyModule';
import { usePermission } from '../hooks/usePermission';
import { Button, IconButton } from '../ui/Button';
import { Scroll } from '../ui/Screen';
import { Text } from '../ui/Text';

const useCameraModule = lazyModule(() => import('../../services/camera'));

const NoPicture = ({ text, action }) => (
  <Scroll contentStyle={styles.noPicture}>
    <Text variant="action" color={colors.onBrand} role="status" style={styles.centred}>
      {text}
    </Text>
    {action && <Button look="white" icon="camera-outline" {...action} />}
  </Scroll>
);

/**
 * The dark camera panel: back, title and torch above the live picture, with `children` drawn over it. It asks for
 * the permission, and with no picture to show says why, followed by `advice`. A `caption` shows either way.
 */
export function Viewfinder({ cameraRef, title, advice, onBack, onCode, onReady, style, caption, children }) {
  const insets = useSafeAreaInsets();
  const { module: camera, error: loadError } = useCameraModule();
  const { status, ask } = usePermission(camera?.cameraPermission, { askAtOnce: true });
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const live = status === 'granted' && !failed;

  const problem =
    (loadError && { text: `${describeError(loadError)} ${advice}` }) ||
    (failed && {
      text: `${words.camera.failed} ${advice}`,
      action: { label: words.tryAgain, onPress: () => setFailed(false) },
    }) ||
    (!live &&
      status !== 'checking' && {
        text: `${words.camera.denied} ${advice}`,
        action: { label: words.camera.allow, onPress: ask },
      });

  return (
    <View style={[styles.panel, { paddingTop: insets.top + 6 }, style]}>
      <StatusBar style="light" />
      <View style={styles.controls}>
        <IconButton look="veiled" icon="chevron-back" label={words.back} onPress={onBack} />
        <Text variant="title" heading={1} color={colors.onBrand} numberOfLines={2} style={styles.title}>
          {title}
        </Text>

        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={words.scanner.torch}
          role="switch"
          aria-checked={torch}
          disabled={!live}
          look={torch ? 'white' : 'veiled'}
          style={!live && styles.unavailable}
          onPress={() => setTorch(!torch)}
        />
      </View>
      <View style={styles.picture}>
        {live && (
          <camera.CameraPreview
            ref={cameraRef}
            torch={torch}
            onCode={onCode}
            onReady={onReady}
            onError={() => setFailed(true)}
          />
        )}
        {problem ? <NoPicture {...problem} /> : children}
        {caption}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: gutter, backgroundColor: colors.text },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  title: { flexShrink: 1 },
  unavailable: { opacity: 0.4 },
  picture: { flex: 1, borderRadius: radii.large, overflow: 'hidden', backgroundColor: veils.light },
  noPicture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap, padding: gap },
  centred: { textAlign: 'center' },
});
