import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ chip: { alignItems: 'flex-start' } });
