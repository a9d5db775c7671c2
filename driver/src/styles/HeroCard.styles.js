import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../theme';

export const styles = StyleSheet.create({
  card: {
    padding: 24,
    gap: 4,
    borderRadius: radii.large,
    overflow: 'hidden',
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14 },
  button: { flexGrow: 1 },
});
