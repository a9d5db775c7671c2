import { StyleSheet } from 'react-native';
import { colors, gap, gutter, maxWidth, radii, veils } from '../theme';

export const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: veils.dark },
  sheet: {
    width: '100%',
    maxWidth,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 14, paddingLeft: gutter, paddingRight: 8 },
  title: { flex: 1 },
  body: { paddingHorizontal: gutter, paddingTop: 4, paddingBottom: gap, gap },
  footer: { paddingHorizontal: gutter, paddingTop: 4, gap: 8 },
});
