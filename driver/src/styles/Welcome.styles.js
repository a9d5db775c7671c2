import { StyleSheet } from 'react-native';
import { colors, gap, gutter, radii } from '../theme';

export const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.brand },
  page: { flexGrow: 1 },
  band: {
    alignItems: 'center',
    gap: 6,
    paddingTop: 40,
    paddingHorizontal: gutter,
    paddingBottom: 28 + radii.sheet,
    backgroundColor: colors.brand,
  },
  centred: { textAlign: 'center' },
  sheet: {
    flexGrow: 1,
    gap: gap + 4,
    marginTop: -radii.sheet,
    padding: gutter,
    paddingTop: 28,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
