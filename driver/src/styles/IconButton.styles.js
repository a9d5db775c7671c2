import { StyleSheet } from 'react-native';
import { radii, veils } from '../theme';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  tile: { backgroundColor: veils.light },
});
