import { StyleSheet } from 'react-native';
import { colors, gap, gutter, radii, tones, veils } from '../theme';

export const styles = StyleSheet.create({
  panel: { gap, paddingHorizontal: gutter, backgroundColor: colors.cameraGround },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: veils.light,
  },
  title: { flexShrink: 1 },
  lit: { backgroundColor: tones.urgent.ground },
  unavailable: { opacity: 0.4 },
  picture: { flex: 1, borderRadius: 24, overflow: 'hidden', backgroundColor: veils.faint },
  noPicture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap, padding: gap },
  centred: { textAlign: 'center' },
});
