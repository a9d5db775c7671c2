import { StyleSheet } from 'react-native';
import { colors, radii, tones } from '../theme';

export const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    minHeight: 180,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
    touchAction: 'none',
    userSelect: 'none',
  },
  invalid: { borderColor: tones.error.text },
  line: { margin: 20, paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.inputBorder, pointerEvents: 'none' },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
