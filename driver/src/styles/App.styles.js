import { StyleSheet } from 'react-native';
import { maxWidth } from '../theme';

export const styles = StyleSheet.create({ frame: { flex: 1, width: '100%', maxWidth, alignSelf: 'center' } });
