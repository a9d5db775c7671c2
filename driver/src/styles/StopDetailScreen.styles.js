import { StyleSheet } from 'react-native';
import { gap } from '../theme';

export const styles = StyleSheet.create({
  tasks: { gap },
  handOffs: { flexDirection: 'row', flexWrap: 'wrap', gap },
  handOff: { flexGrow: 1, minHeight: 56 },
  status: { flex: 1, paddingHorizontal: 4 },
  second: { minWidth: '50%', paddingHorizontal: 4 },
});
