import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';

export const styles = StyleSheet.create({
  // The picture gives way when the keyboard takes the bottom of the screen.
  camera: { flex: 1, paddingBottom: 16 + radii.sheet },
  aim: {
    flex: 1,
    marginVertical: '12%',
    marginHorizontal: '10%',
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.onBrand,
  },
  latest: { position: 'absolute', left: 8, right: 8, bottom: 8, gap: 6 },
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
