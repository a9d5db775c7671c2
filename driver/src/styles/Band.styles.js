import { StyleSheet } from 'react-native';
import { colors, gap, gutter, radii, veils } from '../theme';

export const styles = StyleSheet.create({
  band: { backgroundColor: colors.brand, paddingHorizontal: gutter, paddingBottom: 14 + radii.sheet, gap },
  row: { flexDirection: 'row', alignItems: 'center', gap, minHeight: 48 },
  titles: { flex: 1, gap: 2 },
  progress: { flexDirection: 'row', gap: 8 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: veils.track, overflow: 'hidden' },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.onBrand },
});
