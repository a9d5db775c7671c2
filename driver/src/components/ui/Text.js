import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, inks, typography } from '../../theme';
import { Text as NativeText } from './elements';

/** `heading` is a level, for screen readers. */
export const Text = memo(function Text({ variant = 'body', color = colors.text, heading, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      style={[variants[variant], inks[color], style]}
      {...rest}
    />
  );
});

/** The small label above a group. */
export const SectionTitle = ({ children }) => (
  <Text variant="label" heading={2} color={colors.muted} style={styles.section}>
    {children}
  </Text>
);

const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(typography).map(([name, { style }]) => [name, style])),
);

const styles = StyleSheet.create({
  section: { flexShrink: 1, marginTop: 6, marginBottom: -4, textTransform: 'uppercase', letterSpacing: 0.6 },
});
