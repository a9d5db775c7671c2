import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 2 },
  value: { maxWidth: '100%' },
});
