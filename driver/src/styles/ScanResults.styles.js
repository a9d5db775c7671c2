import { StyleSheet } from 'react-native';
import { colors, gutter } from '../theme';

export const styles = StyleSheet.create({
  list: { padding: gutter },
  item: { gap: 6, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  code: { maxWidth: '100%' },
  owner: { width: '100%' },
});
