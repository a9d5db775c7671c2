// A grouped list: one white card of rows, with hairlines between them.
import { StyleSheet, View as MeasuredView } from 'react-native';
import { Switch } from 'react-native-paper';
import { card, colors, fills, gap, tones } from '../../theme';
import { View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Group = (props) => <MeasuredView style={styles.group} {...props} />;

/** For anything in a group. The card's edge hides the first one's line. */
export const ruled = { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.hairline };

/**
 * An icon and two lines, in the colours of its `tone` if it has one. `trailing` is drawn inside the pressable part, and
 * `aside` is a control of its own beside it.
 */
export function Row({ tone, icon, title, detail, trailing, aside, onPress, ...rest }) {
  const { text, ground } = tones[tone] ?? {};
  const muted = text ?? colors.muted;
  const frame = [styles.ruled, fills[ground]];
  const Body = onPress ? Touchable : View;
  const body = (
    <Body style={[styles.row, aside ? styles.texts : frame]} {...(onPress && { onPress })} {...rest}>
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        <Text variant="strong" color={text}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={muted} numberOfLines={4}>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && !aside && <Icon name="chevron-forward" size="small" color={muted} />)}
    </Body>
  );
  if (!aside) return body;
  return (
    <View style={[styles.pair, frame]}>
      {body}
      {aside}
    </View>
  );
}

const TICKS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

/** One line of a list to tick. */
export const CheckRow = ({ role = 'checkbox', checked, onChange, ...rest }) => (
  <Row
    tone={checked ? 'info' : undefined}
    icon={TICKS[role][Number(checked)]}
    role={role}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    trailing={false}
    {...rest}
  />
);

/** The whole row is the switch. The small one at its end is only its picture. */
export function SwitchRow({ value, onChange, ...rest }) {
  const picture = (
    <View style={styles.picture} aria-hidden inert>
      <Switch
        value={value}
        thumbColor={colors.surface}
        activeThumbColor={colors.surface}
        activeTrackColor={colors.accent}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
  return <Row guard role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={picture} {...rest} />;
}

const styles = StyleSheet.create({
  group: { ...card, overflow: 'hidden' },
  ruled,
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap, paddingVertical: 8, paddingHorizontal: 14 },
  pair: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
