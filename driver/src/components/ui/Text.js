import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, typography } from '../../theme';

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

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([name, { style }]) => [name, { ...style, color: colors.text, minWidth: 0 }]),
  ),
);
