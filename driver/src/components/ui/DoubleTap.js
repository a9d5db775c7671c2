// A second tap never lands on what the first one uncovered. Two things see to that: a shield lies over the spot that
// was tapped, and a control that records something waits, wherever it is, until the driver can have seen it.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SETTLE_MS = 500;
const SHIELD_SIZE = 64;

const useTaps = create(() => ({ spot: null, uncoverings: 0 }));

/** Another screen has come to the front, or a sheet has closed. */
export const noteUncovering = () => useTaps.setState(({ uncoverings }) => ({ uncoverings: uncoverings + 1 }));

/** A press made with a keyboard or a screen reader has no spot. */
export function shieldSpotOf(press) {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!pageX && !pageY) return;
  const spot = { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 };
  useTaps.setState({ spot });
  setTimeout(() => useTaps.getState().spot === spot && useTaps.setState({ spot: null }), SETTLE_MS);
}

/** Goes last in each window: the app's own, and a sheet's. */
export function TapShield() {
  const spot = useTaps((taps) => taps.spot);
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View style={[styles.shield, spot]} collapsable={false} onStartShouldSetResponder={() => true} />
    </View>
  );
}

/** True once half a second has passed since `meaning` changed and since anything was uncovered. */
export function useSettled(meaning) {
  const moment = `${useTaps((taps) => taps.uncoverings)} ${meaning}`;
  const [settledOn, setSettledOn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(moment), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [moment]);
  return settledOn === moment;
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
