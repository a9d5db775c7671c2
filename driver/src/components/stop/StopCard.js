import { callUrl } from '@route-manager/core/call-url';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { card, colors, radii, tones } from '../../theme';
import { shortAddress } from '../../utils/format';
import { usePromiseText, useWindowText } from '../hooks/useOrgTime';
import { Eta } from '../route/StopRow';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { View } from '../ui/elements';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';
import { dial } from './handOff';
import { statusLook } from './statusLook';

const { stop: say } = words;

/** What the driver needs at the door: where, when and the note. */
export const StopCard = memo(function StopCard({ stop }) {
  const { order } = stop;
  const window = useWindowText(order);
  const url = callUrl(order.customerPhone);
  return (
    <View style={styles.card}>
      <View style={styles.where}>
        <Text variant="title" selectable style={styles.address}>
          {shortAddress(order.address)}
        </Text>
        {url && <IconButton look="tinted" icon="call" label={say.call} guard onPress={() => dial(url)} />}
      </View>
      <View style={styles.when}>
        <Chip {...statusLook(stop)} />
        {order.urgent && <Chip label={words.stops.urgent} icon="flash" tone="urgent" />}
        <Text variant="label" color={colors.muted}>
          {window}
        </Text>
        <Eta stop={stop} />
      </View>
      {Boolean(order.notes) && (
        <Text variant="strong" color={tones.warning.text} selectable style={styles.notes}>
          {order.notes}
        </Text>
      )}
    </View>
  );
});

/** The rest of the record. A phone number shows as it was typed, whether or not it can be called. */
export const StopFacts = memo(function StopFacts({ stop }) {
  const { order } = stop;
  return (
    <View style={styles.card}>
      <Fact label={say.promised} value={usePromiseText(stop)} />
      <Fact label={say.items} value={say.itemList(order.barcodes)} />
      <Fact label={say.reference} value={order.reference} />
      <Fact label={say.customer} value={order.customerName} />
      <Fact label={say.phone} value={order.customerPhone} />
      <Fact label={say.address} value={order.address !== shortAddress(order.address) && order.address} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...card, gap: 6, paddingVertical: 8, paddingHorizontal: 14 },
  where: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  address: { flex: 1 },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  notes: {
    marginHorizontal: -4,
    paddingVertical: 4,
    paddingHorizontal: 8,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: tones.warning.ground,
  },
});
