import { StyleSheet } from 'react-native';
import { colors, radii, shadows, tones } from '../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radii.medium,
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  danger: { backgroundColor: tones.error.text, boxShadow: shadows.raised },
  label: { flexShrink: 1, textAlign: 'center' },
});
