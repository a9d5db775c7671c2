import { StyleSheet } from 'react-native';
import { touchTarget } from '../theme';

export const styles = StyleSheet.create({
  target: { minWidth: touchTarget, minHeight: touchTarget },
  pressed: { opacity: 0.7 },
});
