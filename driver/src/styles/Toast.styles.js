import { StyleSheet } from 'react-native';
import { bottomBarHeight, radii } from '../theme';

export const styles = StyleSheet.create({
  // Clear of the main button.
  place: { bottom: bottomBarHeight + 72, paddingHorizontal: 12 },
  toast: { borderRadius: radii.small },
});
