import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** One labelled line of a record, left out when it has no value. A long value drops under its label. */
export const Fact = memo(function Fact({ icon, label, value, color }) {
  if (!value) return null;
  return (
    <View style={styles.fact} accessible>
      <Icon name={icon} size={19} color={colors.accent} />
      <View style={styles.texts}>
        <Text color={colors.muted}>{label}</Text>
        <Text variant="strong" color={color} style={styles.value}>
          {value}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, rowGap: 2 },
  value: { maxWidth: '100%' },
});
