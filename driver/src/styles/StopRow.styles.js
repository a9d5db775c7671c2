import { StyleSheet } from 'react-native';
import { colors, gap, radii } from '../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap,
    padding: gap,
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  apart: { paddingTop: gap },
  joined: { marginTop: 4, marginLeft: 16 },
  door: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingBottom: 6 },
  closed: { borderColor: 'transparent', backgroundColor: colors.tint },
  next: { borderColor: colors.accent },
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignSelf: 'flex-start',
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.tint,
  },
  closedTile: { backgroundColor: colors.surface },
  nextTile: { backgroundColor: colors.brand },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
  eta: { flexGrow: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
