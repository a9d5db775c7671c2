import { isAhead, isOpen } from '@route-manager/core/stop-state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { useEta } from '../../store';
import { colors, gap, radii, tones } from '../../theme';
import { useTimeText, useWindowText } from '../hooks/useOrgTime';
import { statusLook } from '../stop/statusLook';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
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

function Card({ stop, joined, putOff, uncollected, isNext, onOpen }) {
  const { order, number } = stop;
  const window = useWindowText(order);
  const closed = !isOpen(stop);
  return (
    <Touchable
      onPress={() => onOpen(stop.id)}
      aria-current={isNext ? 'step' : undefined}
      testID="stop-row"
      style={[styles.row, joined && styles.joined, closed && styles.closed, isNext && styles.next]}
    >
      <View style={[styles.tile, closed && styles.closedTile, isNext && styles.nextTile]}>
        <Text variant="button" color={isNext ? colors.onBrand : closed ? colors.muted : colors.brand}>
          {number}
        </Text>
        {isNext && (
          <Text variant="bar" color={colors.onBrand}>
            {isAhead(stop) ? words.stops.next : words.stops.here}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {order.address}
        </Text>
        <View style={styles.line}>
          <View style={styles.name}>
            <Text variant="caption" color={colors.muted} numberOfLines={1}>
              {order.customerName}
            </Text>
            {Boolean(order.reference) && (
              <Text variant="label" color={colors.muted} numberOfLines={1}>
                {order.reference}
              </Text>
            )}
          </View>
          <Chip {...statusLook(stop)} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={colors.muted}>
            {window}
          </Text>
          {isAhead(stop) && <Eta stop={stop} />}
          {order.urgent && !closed && <Chip label={words.stops.urgent} icon="flash" tone="urgent" />}
          {stop.recordedBy && <Chip label={words.stops.byOffice} icon="headset-outline" tone="quiet" />}
          {stop.oldAddress && <Chip label={words.stops.oldAddress} icon="alert-circle" tone="warning" />}
          {putOff && <Chip label={words.stops.putOff} icon="arrow-down" tone="quiet" />}
          {uncollected && <Chip label={words.collect.chip} icon="cube-outline" tone="warning" />}
        </View>
      </View>
    </Touchable>
  );
}

/** Takes one of `stopRows`. The orders of one door are stacked under a line that counts them. */
export const StopRow = memo(function StopRow({ atDoor, ...row }) {
  return (
    <View style={!row.joined && styles.apart}>
      {atDoor > 1 && (
        <View style={styles.door}>
          <Icon name="layers-outline" size={17} />
          <Text variant="label" color={colors.brand} style={styles.texts}>
            {words.stops.atDoor(atDoor)}
          </Text>
        </View>
      )}
      <Card {...row} />
    </View>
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
  apart: { paddingTop: gap },
  joined: { marginTop: 4, marginLeft: 16 },
  door: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingBottom: 6 },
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
