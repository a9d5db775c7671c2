import { StyleSheet } from 'react-native';
import { radii, veils } from '../theme';

export const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: { position: 'absolute', borderRadius: radii.round, backgroundColor: veils.faint },
  large: { width: 230, height: 230, top: -90, right: -70 },
  small: { width: 130, height: 130, top: -50, right: -24 },
});
