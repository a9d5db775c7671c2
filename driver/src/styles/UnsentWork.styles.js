import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ refused: { gap: 8 } });
