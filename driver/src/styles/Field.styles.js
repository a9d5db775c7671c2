import { StyleSheet } from 'react-native';
import { colors, radii, typography } from '../theme';

export const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { fontSize: typography.button.style.fontSize, backgroundColor: colors.inputFill },
  outline: { borderRadius: radii.medium },
  tall: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
  besideAccessory: { paddingRight: 56 },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 4, justifyContent: 'center' },
});
