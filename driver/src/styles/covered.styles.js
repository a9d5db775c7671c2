import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  screen: { flex: 1, contain: 'strict' },
  covered: { contentVisibility: 'hidden' },
});
