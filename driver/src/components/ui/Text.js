import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../theme';

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, { style }]) => [name, { ...style, color: colors.text, minWidth: 0 }]),
  ),
);

/** `heading` is a level, for screen readers. */
export const Text = memo(function Text({ variant = 'body', color, heading, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      style={[variants[variant], color && { color }, style]}
      {...rest}
    />
  );
});
