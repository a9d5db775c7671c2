import { StyleSheet } from 'react-native';
import { colors, gap, radii, shadows, tones } from '../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  raised: { borderRadius: radii.medium, borderWidth: 1, borderColor: colors.hairline, boxShadow: shadows.raised },
  missing: { borderColor: tones.error.text },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, padding: gap },
  tile: { width: 46, height: 46, borderRadius: radii.small, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.round },
  texts: { flex: 1, gap: 2 },
});
