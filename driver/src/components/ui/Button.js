import { StyleSheet } from 'react-native';
import { colors, radii, tones, veils } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: tones.active,
  tinted: { text: colors.brand, ground: colors.tint },
  white: { text: colors.brand, ground: colors.surface },
  plain: { text: colors.brand, ground: 'transparent' },
  veiled: { text: colors.onBrand, ground: veils.shade },
};

/** Any button but the screen's main one. */
export function Button({ label, icon, look = 'tinted', lines, align = 'center', style, ...rest }) {
  const { text, ground } = LOOKS[look];
  return (
    <Touchable style={[styles.button, align === 'left' && styles.left, { backgroundColor: ground }, style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={text} />}
      <Text
        variant="action"
        color={text}
        numberOfLines={lines}
        style={[styles.label, align === 'center' && styles.centred]}
      >
        {label}
      </Text>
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
    borderRadius: radii.small,
  },
  left: { justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
