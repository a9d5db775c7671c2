import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  account: { marginTop: 8, textAlign: 'center' },
});
