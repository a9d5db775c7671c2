import { barcodeKey } from '@route-manager/core/scans';
import { FlatList, StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { colors, gutter } from '../../theme';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export const RESULT_LOOKS = {
  matched: { icon: 'checkmark-circle', tone: 'success' },
  unexpected: { icon: 'alert-circle', tone: 'error' },
  missing: { icon: 'ellipse-outline', tone: 'neutral' },
};

function Owner({ code }) {
  const owner = useRoutes(({ route }) => {
    const key = barcodeKey(code);
    const index = route?.stops.findIndex(({ order }) => order.barcodes.some((item) => barcodeKey(item) === key));
    return index >= 0 && words.scanner.belongsTo(index + 1, route.stops[index].order.customerName);
  });
  if (!owner) return null;
  return (
    <Text variant="caption" color={colors.muted} style={styles.owner}>
      {owner}
    </Text>
  );
}

const renderItem = ({ item: { code, result } }) => (
  <View style={styles.item} accessible testID="scan-result">
    <Text variant="strong" numberOfLines={2} style={styles.code}>
      {code}
    </Text>
    <Chip label={words.scanner.results[result]} {...RESULT_LOOKS[result]} />
    {result === 'unexpected' && <Owner code={code} />}
  </View>
);

/** The stop's codes under `header`, those that need attention first. */
export function ScanResults({ matches, header }) {
  const items = ['unexpected', 'missing', 'matched'].flatMap((result) =>
    matches[result].map((code) => ({ code, result })),
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<Text color={colors.muted}>{words.scanner.empty}</Text>}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: gutter },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  code: { maxWidth: '100%' },
  owner: { width: '100%' },
});
