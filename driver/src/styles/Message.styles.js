import { StyleSheet } from 'react-native';
import { colors, gap, radii } from '../theme';

export const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap,
    paddingVertical: 32,
    paddingHorizontal: gap,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  centred: { textAlign: 'center' },
});
