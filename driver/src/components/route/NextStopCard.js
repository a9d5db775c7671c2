import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, radii, shadows } from '../../theme';
import { useTimeText, useWindowText } from '../hooks/useOrgTime';
import { navigateTo } from '../stop/handOff';
import { Button } from '../ui/Button';
import { Discs } from '../ui/Discs';
import { Text } from '../ui/Text';

/** Today's hero: where to go now. */
export function NextStopCard({ stop, number, onOpen }) {
  const { id: stopId, order, status } = stop;
  const window = useWindowText(order);
  const eta = useTimeText(useEta(stopId));
  const ahead = status === 'Pending';

  return (
    <View style={styles.card}>
      <Discs />
      <Text variant="label" heading={2} color={colors.onBrandMuted}>
        {ahead ? words.today.nextStop(number) : words.today.currentStop(number)}
      </Text>
      <Text variant="headline" color={colors.onBrand} numberOfLines={3}>
        {order.address}
      </Text>
      <Text color={colors.onBrandMuted} numberOfLines={2}>
        {order.customerName}
      </Text>
      <Text variant="strong" color={colors.onBrand}>
        {ahead && eta ? `${window} · ${words.stops.eta(eta)}` : window}
      </Text>
      <View style={styles.buttons}>
        <Button
          look="white"
          icon="arrow-forward"
          label={words.today.openStop}
          onPress={() => onOpen(stopId)}
          style={styles.button}
        />
        {ahead && (
          <Button
            look="veiled"
            icon="navigate"
            label={words.stop.navigate}
            onPress={() => navigateTo(order)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 24,
    gap: 4,
    borderRadius: radii.large,
    overflow: 'hidden',
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 14 },
  button: { flexGrow: 1 },
});
