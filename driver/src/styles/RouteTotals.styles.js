import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';

export const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: radii.large, backgroundColor: colors.tint },
  vehicle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  total: { flexGrow: 1 },
});
