import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, gap, radii, shadows, statusLooks, tones } from '../../theme';
import { useTimeText, useWindowText } from '../hooks/useOrgTime';
import { Chip } from '../ui/Chip';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function EtaFact({ stop }) {
  const eta = useEta(stop.id);
  const time = useTimeText(eta);
  const late = eta > stop.order.windowEnd;
  return (
    <Fact
      icon="speedometer-outline"
      label={words.stop.eta}
      value={late ? words.stop.late(time) : time}
      color={late ? tones.warning.text : undefined}
    />
  );
}

/** The record of a stop: when, where, for whom and what. */
export function StopCard({ stop }) {
  const { order, status } = stop;
  const window = useWindowText(order);
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.window}>
          <Icon name="time-outline" size={19} color={colors.accent} />
          <Text variant="strong" style={styles.shrink}>
            {window}
          </Text>
        </View>
        <View style={styles.chips}>
          {order.urgent && <Chip label={words.stops.urgent} icon="flash" tone="urgent" />}
          <Chip {...statusLooks[status]} />
        </View>
      </View>
      <View style={styles.who}>
        <Text variant="title" selectable>
          {order.address}
        </Text>
        <Text color={colors.muted}>{order.customerName}</Text>
      </View>
      {Boolean(order.notes) && (
        <View style={styles.notes} accessible>
          <Text variant="label" color={tones.warning.text}>
            {words.stop.notes}
          </Text>
          <Text selectable>{order.notes}</Text>
        </View>
      )}
      {status === 'Pending' && <EtaFact stop={stop} />}
      <Fact icon="cube-outline" label={words.stop.items} value={words.stop.itemList(order.barcodes)} />
      <Fact icon="pricetag-outline" label={words.stop.reference} value={order.reference} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: 10,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  window: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, flexShrink: 1 },
  who: { gap: 2 },
  notes: { padding: gap, gap: 2, borderRadius: radii.small, backgroundColor: tones.warning.ground },
});
