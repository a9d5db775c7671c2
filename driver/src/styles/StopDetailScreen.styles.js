import { StyleSheet } from 'react-native';
import { gap, gutter } from '../theme';

export const styles = StyleSheet.create({
  pinned: { paddingHorizontal: gutter, paddingTop: 16 },
  tasks: { gap },
  handOffs: { flexDirection: 'row', flexWrap: 'wrap', gap },
  handOff: { flexGrow: 1, minHeight: 56 },
  barButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
});
