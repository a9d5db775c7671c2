import { StyleSheet } from 'react-native';
import { radii } from '../theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.small,
  },
  left: { justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
