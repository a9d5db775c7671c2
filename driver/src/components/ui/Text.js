import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { variants } from '../../styles/Text.styles';
import { typography } from '../../theme';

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
