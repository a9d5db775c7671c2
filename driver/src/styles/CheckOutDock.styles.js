import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ stop: { textAlign: 'center', marginVertical: -3 } });
