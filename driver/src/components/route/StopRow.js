import { isClosed } from '@route-manager/core/stop-state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, gap, radii, statusLooks, tones } from '../../theme';
import { useTimeText, useWindowText } from '../hooks/useOrgTime';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Eta({ stop }) {
  const eta = useEta(stop.id);
  const time = useTimeText(eta);
  if (!time) return null;
  const late = eta > stop.order.windowEnd;
  return (
    <Text variant="label" color={late ? tones.warning.text : colors.brand} style={styles.eta}>
      {late ? words.stops.lateEta(time) : words.stops.eta(time)}
    </Text>
  );
}

export const StopRow = memo(function StopRow({ stop, number, isNext, onOpen }) {
  const { order, status } = stop;
  const window = useWindowText(order);
  const closed = isClosed(stop);
  return (
    <Touchable
      onPress={() => onOpen(stop.id)}
      aria-current={isNext ? 'step' : undefined}
      testID="stop-row"
      style={[styles.row, closed && styles.closed, isNext && styles.next]}
    >
      <View style={[styles.tile, closed && styles.closedTile, isNext && styles.nextTile]}>
        <Text variant="button" color={isNext ? colors.onBrand : closed ? colors.muted : colors.brand}>
          {number}
        </Text>
        {isNext && (
          <Text variant="bar" color={colors.onBrand}>
            {status === 'Pending' ? words.stops.next : words.stops.here}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {order.address}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" color={colors.muted} numberOfLines={1} style={styles.name}>
            {order.customerName}
          </Text>
          <Chip {...statusLooks[status]} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={colors.muted}>
            {window}
          </Text>
          {status === 'Pending' && <Eta stop={stop} />}
          {order.urgent && !closed && <Chip label={words.stops.urgent} icon="flash" tone="urgent" />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap,
    padding: gap,
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  closed: { borderColor: 'transparent', backgroundColor: colors.tint },
  next: { borderColor: colors.accent },
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignSelf: 'flex-start',
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.tint,
  },
  closedTile: { backgroundColor: colors.surface },
  nextTile: { backgroundColor: colors.brand },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
  eta: { flexGrow: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
