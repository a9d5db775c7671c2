import { StyleSheet } from 'react-native';
import { colors, gap, gutter, radii, veils } from '../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.cameraGround },
  camera: { flex: 1 },
  preview: { backgroundColor: colors.cameraGround },
  foot: { padding: gutter, gap },
  controls: { minHeight: 80, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap },
  ring: { width: 80, height: 80, padding: 5, borderRadius: radii.round, borderWidth: 4, borderColor: colors.onBrand },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.onBrand },
  unavailable: { opacity: 0.3 },
  choice: { flex: 1, minHeight: 58, borderRadius: radii.medium },
  retake: { backgroundColor: veils.light },
});
