import { StyleSheet } from 'react-native';
import { radii, veils } from '../theme';

export const styles = StyleSheet.create({
  ring: { marginBottom: 10, padding: 10, borderRadius: radii.round, borderWidth: 2, borderColor: veils.light },
  disc: { padding: 20, borderRadius: radii.round, backgroundColor: veils.light },
  later: { flex: 1 },
});
