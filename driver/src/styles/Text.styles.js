import { StyleSheet } from 'react-native';
import { colors, typography } from '../theme';

export const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, { style }]) => [name, { ...style, color: colors.text, minWidth: 0 }]),
  ),
);
