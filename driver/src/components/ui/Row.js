import { StyleSheet, View } from 'react-native';
import { colors, gap, radii, shadows, tones, veils } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * An icon and two lines. `trailing` is drawn inside the pressable part, and `aside` is a control of its own beside it.
 */
export function Row({ look = 'raised', icon, title, detail, trailing, aside, onPress, ...rest }) {
  const paint = LOOKS[look];
  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, paint.frame, { backgroundColor: paint.ground }]}>
      <Body style={styles.body} {...(onPress && { onPress })} {...rest}>
        <View style={[styles.tile, paint.shape, { backgroundColor: paint.tile }]}>
          <Icon name={icon} size={24} color={paint.icon} />
        </View>
        <View style={styles.texts}>
          <Text variant="lead" color={paint.title}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color={paint.detail} numberOfLines={4}>
              {detail}
            </Text>
          )}
        </View>
        {trailing ?? (onPress && !aside && <Icon name="chevron-forward" size={20} color={paint.detail} />)}
      </Body>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  raised: { borderRadius: radii.medium, borderWidth: 1, borderColor: colors.hairline, boxShadow: shadows.raised },
  missing: { borderColor: tones.error.text },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, padding: gap },
  tile: { width: 46, height: 46, borderRadius: radii.small, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.round },
  texts: { flex: 1, gap: 2 },
});

const tinted = ({ text, ground }) => ({ ground, tile: colors.surface, icon: text, title: text, detail: text });
const PLAIN = { icon: colors.brand, title: colors.text, detail: colors.muted };
const RAISED = { frame: styles.raised, shape: styles.disc };

const LOOKS = {
  raised: { ...PLAIN, ...RAISED, ground: colors.surface, tile: colors.tint },
  on: { ...tinted(tones.active), ...RAISED, tile: veils.light },
  task: { ...PLAIN, ground: colors.tint, tile: colors.surface },
  done: tinted(tones.success),
  warning: tinted(tones.warning),
  danger: tinted(tones.error),
  missing: { ...tinted(tones.error), frame: styles.missing },
};
