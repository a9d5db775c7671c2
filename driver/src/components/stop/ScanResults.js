import { asPrinted } from '@route-manager/core/scans';
import { FlatList, StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { colors, gutter } from '../../theme';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export const RESULT_LOOKS = {
  matched: { icon: 'checkmark-circle', tone: 'success' },
  unexpected: { icon: 'alert-circle', tone: 'error' },
  missing: { icon: 'ellipse-outline', tone: 'neutral' },
};

function Result({ result, code, label, owner, onTakeBack }) {
  const printed = asPrinted(code);
  return (
    <View style={styles.item} testID="scan-result">
      <View style={styles.facts} accessible>
        <Text variant="strong" numberOfLines={2} style={styles.code}>
          {printed}
        </Text>
        <Chip label={label} {...RESULT_LOOKS[result]} />
        {Boolean(owner) && (
          <Text variant="caption" color={colors.muted} style={styles.owner}>
            {owner}
          </Text>
        )}
      </View>
      {result === 'unexpected' && onTakeBack && (
        <Button
          icon="arrow-undo-outline"
          label={words.scanner.takeBack}
          aria-label={words.scanner.takeBackNamed(printed)}
          guard={code}
          onPress={() => onTakeBack(code)}
        />
      )}
    </View>
  );
}

/** The codes under `header`: those that need attention first, then the matched ones from the latest. */
export function ScanResults({ matches, labels, ownerOf, onTakeBack, empty, header }) {
  const items = [
    ...matches.unexpected.map((code) => ({ result: 'unexpected', code })),
    ...matches.missing.map((parcel) => ({ result: 'missing', ...parcel })),
    ...matches.matched.map((parcel) => ({ result: 'matched', ...parcel })).reverse(),
  ];
  const renderItem = ({ item }) => (
    <Result {...item} label={labels[item.result]} owner={ownerOf(item)} onTakeBack={onTakeBack} />
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={5}
      style={styles.half}
      ListHeaderComponent={header}
      ListEmptyComponent={<Text color={colors.muted}>{empty}</Text>}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, backgroundColor: colors.surface },
  list: { paddingVertical: 12, paddingHorizontal: gutter },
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
