import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, fills, radii, tones, veils } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: tones.active,
  danger: tones.urgent,
  tinted: tones.info,
  white: { text: colors.brand, ground: colors.surface },
  plain: { text: colors.brand },
  quiet: { text: colors.muted },
  veiled: { text: colors.onBrand, ground: veils.light },
};

export function Button({ label, icon, look = 'tinted', variant = 'action', lines, busy, style, ...rest }) {
  const { text, ground } = LOOKS[look];
  return (
    <Touchable style={[styles.button, fills[ground], style]} disabled={busy} aria-busy={busy} {...rest}>
      {busy ? <ActivityIndicator color={text} aria-hidden /> : icon && <Icon name={icon} color={text} />}
      <Text variant={variant} color={text} numberOfLines={lines} style={[styles.label, !icon && styles.centred]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A screen's one main action. Every screen and sheet has it in the same spot, so it is always guarded. */
export const MainButton = ({ danger, ...rest }) => (
  <Button look={danger ? 'danger' : 'filled'} variant="button" guard={rest.label} style={styles.main} {...rest} />
);

export function IconButton({ icon, label, look = 'quiet', style, ...rest }) {
  const { text, ground } = LOOKS[look];
  return (
    <Touchable aria-label={label} style={[styles.square, fills[ground], style]} {...rest}>
      <Icon name={icon} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 14,
  },
  main: { minHeight: 56, borderRadius: radii.medium },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  label: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
