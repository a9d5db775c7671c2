import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  mark: { width: 76, height: 76, marginBottom: 10 },
  serverLink: { marginTop: 'auto' },
});
