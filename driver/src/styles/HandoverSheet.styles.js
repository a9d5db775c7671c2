import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  usual: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  detail: { flexGrow: 1, maxWidth: '100%' },
});
