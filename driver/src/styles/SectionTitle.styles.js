import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ title: { marginTop: 8, textTransform: 'uppercase', letterSpacing: 0.5 } });
