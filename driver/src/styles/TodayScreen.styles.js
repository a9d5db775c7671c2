import { StyleSheet } from 'react-native';
import { gap } from '../theme';

export const styles = StyleSheet.create({
  overview: { gap },
});
