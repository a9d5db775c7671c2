import { StyleSheet } from 'react-native';
import { gutter } from '../theme';

export const styles = StyleSheet.create({ pinned: { paddingHorizontal: gutter, paddingTop: 16 } });
