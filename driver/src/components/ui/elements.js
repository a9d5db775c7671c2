// What the kit is built from. Their browser twins are lighter than react-native-web's own.
import { Pressable, StyleSheet } from 'react-native';

export { Text, View } from 'react-native';

export const Button = ({ style, ...rest }) => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
