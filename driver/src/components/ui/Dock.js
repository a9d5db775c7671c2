import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomBarHeight, colors, gutter } from '../../theme';
import { View } from './elements';

/** Pins the main button to the bottom, with a `bar` of lesser actions under it where a tab screen has its tabs. */
export function Dock({ bar, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom + (bar ? 0 : gutter) }]}>
      {children}
      {bar && <View style={styles.bar}>{bar}</View>}
    </View>
  );
}

const GAP = 8;

const styles = StyleSheet.create({
  dock: {
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: gutter,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  bar: { height: bottomBarHeight - GAP, flexDirection: 'row', alignItems: 'center', paddingBottom: GAP },
});
