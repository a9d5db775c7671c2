// A second tap never lands on what the first one uncovered. Two things see to that: a shield lies over the spot that
// was tapped, and a control that records something waits, wherever it is, until the driver can have seen it.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SETTLE_MS = 500;
const SHIELD_SIZE = 64;

const useTaps = create(() => ({ spot: null }));
const waitingControls = new Set();

/** Another screen has come to the front, or a sheet has closed. */
export const noteUncovering = () => waitingControls.forEach((waitAgain) => waitAgain());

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
  return spot && <View style={[styles.shield, spot]} collapsable={false} onStartShouldSetResponder={() => true} />;
}

/** True once half a second has passed since `meaning` changed and since anything was uncovered. */
export function useSettled(meaning) {
  const [settledOn, setSettledOn] = useState(null);
  useEffect(() => {
    const wait = () => setTimeout(() => setSettledOn(meaning), SETTLE_MS);
    let timer = wait();
    function waitAgain() {
      setSettledOn(null);
      clearTimeout(timer);
      timer = wait();
    }
    waitingControls.add(waitAgain);
    return () => {
      clearTimeout(timer);
      waitingControls.delete(waitAgain);
    };
  }, [meaning]);
  return settledOn === meaning;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE },
});
