import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/Dock.styles';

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
