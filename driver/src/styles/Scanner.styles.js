import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';

export const styles = StyleSheet.create({
  // The picture gives way when the keyboard takes the bottom of the screen.
  camera: { flex: 1, paddingBottom: 16 + radii.sheet },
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
