import { callUrl } from '@route-manager/core/call-url';
import { isAhead } from '@route-manager/core/stop-state';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, gap, radii, shadows, tones } from '../../theme';
import { usePromiseText, useTimeText, useWindowText } from '../hooks/useOrgTime';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { dial } from './handOff';
import { statusLook } from './statusLook';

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

/** A number shows as it was typed, and can be called if it holds one. */
function Customer({ order }) {
  const { customerName, customerPhone } = order;
  const url = callUrl(customerPhone);
  return (
    <View style={styles.customer}>
      <View style={styles.name}>
        <Text color={colors.muted}>{customerName}</Text>
        {Boolean(customerPhone) && (
          <Text variant="caption" color={colors.muted} selectable>
            {customerPhone}
          </Text>
        )}
      </View>
      {url && <Button icon="call" label={words.stop.call} guard onPress={() => dial(url)} />}
    </View>
  );
}

/** The record of a stop: when, where, for whom and what. */
export function StopCard({ stop }) {
  const { order } = stop;
  const window = useWindowText(order);
  const promise = usePromiseText(stop);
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
          <Chip {...statusLook(stop)} />
        </View>
      </View>
      <View style={styles.who}>
        <Text variant="title" selectable>
          {order.address}
        </Text>
        <Customer order={order} />
      </View>
      {Boolean(order.notes) && (
        <View style={styles.notes} accessible>
          <Text variant="label" color={tones.warning.text}>
            {words.stop.notes}
          </Text>
          <Text selectable>{order.notes}</Text>
        </View>
      )}
      {isAhead(stop) && <EtaFact stop={stop} />}
      <Fact icon="mail-outline" label={words.stop.promised} value={promise} />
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
  customer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  notes: { padding: gap, gap: 2, borderRadius: radii.small, backgroundColor: tones.warning.ground },
});
