import { StyleSheet } from 'react-native';
import { radii } from '../theme';

export const styles = StyleSheet.create({
  notice: { borderRadius: radii.medium },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  message: { flex: 1, flexDirection: 'row', gap: 10, padding: 12, alignSelf: 'center' },
  texts: { flex: 1, gap: 2, alignSelf: 'center' },
  link: { textDecorationLine: 'underline' },
  aside: { alignSelf: 'center', maxWidth: '42%', margin: 5, marginLeft: 0 },
  action: { marginHorizontal: 12, marginBottom: 12 },
});
