import { kmInWords } from '@route-manager/core/distance-words';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { useRoutes } from '../../store';
import { card, colors } from '../../theme';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';

const Figure = ({ label, value }) => (
  <View style={styles.figure} accessible>
    <Text variant="label" color={colors.muted}>
      {label}
    </Text>
    <Text variant="figure">{value}</Text>
  </View>
);

export const RouteTotals = memo(function RouteTotals({ stops, distanceKm, durationMin }) {
  const units = useRoutes(({ org }) => org?.units);
  return (
    <View style={styles.figures}>
      <Figure label={words.today.stops} value={stops} />
      <Figure label={words.today.distance} value={kmInWords(distanceKm, units)} />
      <Figure label={words.today.duration} value={words.duration(durationMin)} />
    </View>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { ...card, flexGrow: 1, gap: 2, padding: 12 },
});
