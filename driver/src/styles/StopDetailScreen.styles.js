import { StyleSheet } from 'react-native';
import { gap, gutter } from '../theme';

export const styles = StyleSheet.create({
  pinned: { paddingHorizontal: gutter, paddingTop: 16 },
  tasks: { gap },
  handOffs: { flexDirection: 'row', flexWrap: 'wrap', gap },
  handOff: { flexGrow: 1, minHeight: 56 },
  status: { flex: 1, paddingHorizontal: 4 },
  reschedule: { minWidth: '50%', paddingHorizontal: 4 },
});
