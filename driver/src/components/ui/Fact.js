import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { View } from './elements';
import { Text } from './Text';

/** One labelled line of a record, left out when it has no value. A long value drops under its label. */
export const Fact = memo(function Fact({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.fact} accessible>
      <Text color={colors.muted}>{label}</Text>
      <Text variant="strong" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 2 },
  value: { maxWidth: '100%' },
});
