import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { words } from '../../i18n';
import { colors, radii, tones } from '../../theme';
import { useDrawings } from '../hooks/lazyModule';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

const always = () => true;

/** `onChange` takes an updater of `strokes`. `onDrawing` says when a finger is down, so that the page can hold still. */
export function SignaturePad({ strokes, onChange, onDrawing, invalid }) {
  const { module: drawings, error } = useDrawings();
  // Android reports positions against whatever view the finger is over, so points are taken against the page.
  const corner = useRef(null);
  const pointOf = ({ pageX, pageY }) => [Math.round(pageX - corner.current.x), Math.round(pageY - corner.current.y)];

  function begin({ nativeEvent: touch }) {
    corner.current = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    const point = pointOf(touch);
    onChange((drawn) => [...drawn, [point]]);
    onDrawing(true);
    // On Android this keeps the surrounding scroll view from taking the gesture.
    return true;
  }

  function extend({ nativeEvent: touch }) {
    const point = pointOf(touch);
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
  }

  // The name's keyboard goes only once the finger is up, or the pad would move in mid-stroke.
  function end() {
    onDrawing(false);
    Keyboard.dismiss();
  }

  if (error) return <ErrorNotice error={error} />;
  return (
    <View
      accessible
      role="img"
      aria-label={words.signature.pad}
      style={[styles.pad, invalid && styles.invalid]}
      onStartShouldSetResponder={always}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={end}
      onResponderTerminate={() => onDrawing(false)}
    >
      <View style={styles.line}>
        <Text variant="bar" color={colors.muted}>
          {words.signature.hint}
        </Text>
      </View>
      <View style={styles.ink}>{drawings && <drawings.Ink strokes={strokes} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    minHeight: 180,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    touchAction: 'none',
    userSelect: 'none',
  },
  invalid: { borderColor: tones.error.text },
  line: { margin: 20, paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.inputBorder, pointerEvents: 'none' },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
