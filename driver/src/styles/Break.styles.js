import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  length: { flexGrow: 1, flexBasis: '40%', minHeight: 64 },
});
