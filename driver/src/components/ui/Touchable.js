import { Pressable, StyleSheet } from 'react-native';
import { touchTarget } from '../../theme';

/** The base of every control: it has a role, fits a thumb and shows that it was pressed. */
export function Touchable({ style, ...rest }) {
  return (
    <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchTarget, minHeight: touchTarget },
  pressed: { opacity: 0.7 },
});
