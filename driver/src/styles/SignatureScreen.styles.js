import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  clear: { flex: 1 },
});
