import { StyleSheet } from 'react-native';
import { gap, gutter } from '../theme';

export const styles = StyleSheet.create({
  content: { padding: gutter, paddingTop: 16, flexGrow: 1 },
  header: { gap },
});
