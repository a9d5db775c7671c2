import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Text } from './Text';

export const SectionTitle = ({ children }) => (
  <Text variant="label" heading={2} color={colors.muted} style={styles.title}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ title: { marginTop: 8, textTransform: 'uppercase', letterSpacing: 0.5 } });
