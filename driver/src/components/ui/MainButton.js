import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A screen's one main action. Every screen and sheet has it in the same spot, so it is always guarded. */
export function MainButton({ label, icon, onPress, busy = false, danger = false }) {
  return (
    <Touchable
      onPress={onPress}
      guard={label}
      disabled={busy}
      aria-busy={busy}
      style={[styles.button, danger && styles.danger]}
    >
      {busy ? <ActivityIndicator color={colors.onBrand} aria-hidden /> : <Icon name={icon} color={colors.onBrand} />}
      <Text variant="button" color={colors.onBrand} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radii.medium,
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  danger: { backgroundColor: tones.error.text, boxShadow: shadows.raised },
  label: { flexShrink: 1, textAlign: 'center' },
});
