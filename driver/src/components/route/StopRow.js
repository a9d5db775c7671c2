import { isAhead, isOpen } from '@route-manager/core/stop-state';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, fills, textScale, tones } from '../../theme';
import { shortAddress, streetAndFlat } from '../../utils/format';
import { useTimeText, useWindowText } from '../hooks/useOrgTime';
import { statusLook } from '../stop/statusLook';
import { Chip } from '../ui/Chip';
import { View } from '../ui/elements';
import { Numeral } from '../ui/Steps';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const { stops: say } = words;
// What one line holds on a small phone. The town may be cut off, but never the street or the flat.
const LETTERS_IN_LINE = 29;

export function Eta({ stop }) {
  const eta = useEta(stop.id);
  const time = useTimeText(eta);
  if (!time || !isAhead(stop)) return null;
  const late = eta > stop.order.windowEnd;
  return (
    <Text variant="label" color={late ? tones.warning.text : colors.brand}>
      {late ? say.lateEta(time) : say.eta(time)}
    </Text>
  );
}

/** Takes one of `stopRows`. `frame` is its part of the list's card. */
export const StopRow = memo(function StopRow({ stop, isNext, atDoor, joined, putOff, uncollected, frame, onOpen }) {
  const { order, number } = stop;
  const window = useWindowText(order);
  const open = isOpen(stop);
  const address = shortAddress(order.address);
  const fitsLine = streetAndFlat(address).length * textScale <= LETTERS_IN_LINE;
  return (
    <Touchable
      onPress={() => onOpen(stop.id)}
      aria-current={isNext ? 'step' : undefined}
      testID="stop-row"
      style={[styles.row, frame, joined && styles.joined, isNext && fills[colors.tint]]}
    >
      <Numeral tone={isNext ? 'active' : open ? 'info' : 'neutral'}>{number}</Numeral>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={fitsLine ? 1 : 3}>
          {address}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" color={colors.muted} numberOfLines={1} style={styles.name}>
            {order.customerName}
          </Text>
          {Boolean(order.reference) && (
            <Text variant="caption" color={colors.muted} numberOfLines={1}>
              {order.reference}
            </Text>
          )}
          <Chip {...statusLook(stop)} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={colors.muted}>
            {window}
          </Text>
          <Eta stop={stop} />
          {order.urgent && open && <Chip label={say.urgent} icon="flash" tone="urgent" />}
          {atDoor > 1 && <Chip label={say.atDoor(atDoor)} icon="layers-outline" tone="info" />}
          {stop.recordedBy && <Chip label={say.byOffice} icon="headset-outline" tone="info" />}
          {stop.oldAddress && <Chip label={say.oldAddress} icon="alert-circle" tone="warning" />}
          {putOff && <Chip label={say.putOff} icon="arrow-down" tone="info" />}
          {uncollected && <Chip label={words.collect.chip} icon="cube-outline" tone="warning" />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4, paddingHorizontal: 10 },
  // The orders of one door have no line between them.
  joined: { borderTopWidth: 0 },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexBasis: 64 * textScale },
});
