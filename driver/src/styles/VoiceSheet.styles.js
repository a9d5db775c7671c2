import { StyleSheet } from 'react-native';
import { radii } from '../theme';

export const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: 6 },
  disc: { width: 80, height: 80, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  digits: { fontVariant: ['tabular-nums'] },
});
