import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SETTLE_MS = 500;

/** True once `meaning` has been the same for half a second. */
function useSettled(meaning) {
  const [settledOn, setSettledOn] = useState(null);
  useEffect(() => {
    if (!meaning) return undefined;
    const timer = setTimeout(() => setSettledOn(meaning), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return !meaning || settledOn === meaning;
}

/**
 * A screen's one main action. Check in, Complete and Check out share one spot, so they pass `guard`: the button then
 * ignores taps for a moment after it appears or its label changes, and a double tap can't take two steps.
 */
export function MainButton({ label, icon, onPress, busy = false, guard = false, danger = false }) {
  const settled = useSettled(guard ? label : null);
  return (
    <Touchable
      onPress={onPress}
      disabled={!settled || busy}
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
