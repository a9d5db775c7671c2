import { StyleSheet } from 'react-native';
import { colors, gap, gutter, radii } from '../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  sheet: { flex: 1, backgroundColor: colors.surface, overflow: 'hidden' },
  riding: { marginTop: -radii.sheet, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { padding: gutter, gap, flexGrow: 1 },
});
