import { StyleSheet } from 'react-native';
import { gutter } from '../theme';

export const styles = StyleSheet.create({
  banners: { paddingHorizontal: gutter, paddingTop: 16, paddingBottom: 4, gap: 8 },
});
