import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { touchTarget } from '../../theme';
import { shieldSpotOf, useSettled } from './DoubleTap';
import { Button } from './elements';

function Plain({ style, onPress, ...rest }) {
  function press(event) {
    shieldSpotOf(event);
    onPress();
  }
  return <Button role="button" style={[styles.target, style]} onPress={press} {...rest} />;
}

function Guarded({ guard, disabled, onPress, ...rest }) {
  const [presses, setPresses] = useState(0);
  const settled = useSettled(`${presses} ${guard}`);
  function press() {
    setPresses(presses + 1);
    onPress();
  }
  return <Plain disabled={disabled || !settled} onPress={press} {...rest} />;
}

/**
 * The base of every control: it has a role, fits a thumb and shows that it was pressed. One that records or discards
 * something has a `guard`, and ignores taps for a moment after it appears, is pressed or is uncovered. Where one control
 * does different things in turn, its `guard` is the name of what it does now.
 */
export const Touchable = ({ guard, ...rest }) => (guard ? <Guarded guard={guard} {...rest} /> : <Plain {...rest} />);

const styles = StyleSheet.create({ target: { minWidth: touchTarget, minHeight: touchTarget } });
