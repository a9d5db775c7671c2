import { StyleSheet } from 'react-native';
import { bottomBarHeight, colors, gutter, shadows } from '../theme';

export const styles = StyleSheet.create({
  dock: { backgroundColor: colors.surface, boxShadow: shadows.upward, paddingHorizontal: gutter },
  main: { paddingTop: 12, gap: 10 },
  bar: { height: bottomBarHeight, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
