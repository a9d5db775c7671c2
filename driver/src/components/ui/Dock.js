import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomBarHeight, colors, gutter, shadows } from '../../theme';

/** Pins the main button to the bottom, with a `bar` of lesser actions under it where a tab screen has its tabs. */
export function Dock({ bar, aboveTabs = false, children }) {
  const insets = useSafeAreaInsets();
  const bottom = aboveTabs ? 0 : insets.bottom + (bar ? 0 : 16);
  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      {children && <View style={styles.main}>{children}</View>}
      {bar && <View style={styles.bar}>{bar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.surface, boxShadow: shadows.upward, paddingHorizontal: gutter },
  main: { paddingTop: 12, gap: 10 },
  bar: { height: bottomBarHeight, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
