import { StyleSheet } from 'react-native';
import { bottomBarHeight, colors, radii, shadows, tones } from '../theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  raised: { boxShadow: shadows.upward },
  tab: { flex: 1, height: bottomBarHeight, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '54%',
    minWidth: 20,
    paddingHorizontal: 5,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: tones.urgent.ground,
  },
});
