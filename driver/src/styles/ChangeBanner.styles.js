import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ list: { gap: 8 } });
