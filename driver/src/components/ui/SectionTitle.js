import { styles } from '../../styles/SectionTitle.styles';
import { colors } from '../../theme';
import { Text } from './Text';

export const SectionTitle = ({ children }) => (
  <Text variant="label" heading={2} color={colors.muted} style={styles.title}>
    {children}
  </Text>
);
