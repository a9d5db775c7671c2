import { kmInWords } from '@route-manager/core/distance-words';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { colors, radii } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const Total = ({ label, value }) => (
  <View style={styles.total} accessible>
    <Text variant="title">{value}</Text>
    <Text variant="caption" color={colors.muted}>
      {label}
    </Text>
  </View>
);

export const RouteTotals = ({ route, units }) => (
  <View style={styles.card}>
    <View style={styles.vehicle}>
      <Icon name="bus-outline" size={19} />
      <Text variant="strong" color={colors.brand} numberOfLines={2} style={styles.name}>
        {route.vehicle.name}
      </Text>
    </View>
    <View style={styles.totals}>
      <Total label={words.today.stops} value={route.stops.length} />
      <Total label={words.today.distance} value={kmInWords(route.distanceKm, units)} />
      <Total label={words.today.duration} value={words.duration(route.durationMin)} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: radii.large, backgroundColor: colors.tint },
  vehicle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  total: { flexGrow: 1 },
});
