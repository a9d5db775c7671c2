import { StyleSheet } from 'react-native';
import { colors } from '../theme';

export const styles = StyleSheet.create({ sketch: { flex: 1, backgroundColor: colors.tint } });
