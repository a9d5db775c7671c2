// Mantine's theme and the console's CSS variables, both from the shared design tokens.
import { createTheme, darken } from '@mantine/core';
import { colors, fontSizes, headings, radii, tones } from '@route-manager/core/tokens';
import { tokenVariables } from '../../token-variables.js';

const px = (value) => `${value}px`;

// Mantine reads shades 0 to 5 as grounds, 6 as the colour itself, 7 as its hover and 9 as text on a ground.
function shades(ground, ink) {
  const grounds = [0, 0, 0.04, 0.08, 0.16, 0.24].map((amount) => darken(ground, amount));
  return [...grounds, ink, darken(ink, 0.15), ink, ink];
}

const palette = {
  brand: shades(colors.tint, colors.brand),
  ...Object.fromEntries(
    ['neutral', 'success', 'warning', 'error'].map((tone) => [tone, shades(tones[tone].ground, tones[tone].text)]),
  ),
};

const heading = (size) => ({ fontSize: px(size), lineHeight: '1.3' });

export const theme = createTheme({
  colors: palette,
  primaryColor: 'brand',
  black: colors.text,
  fontFamily: 'Inter, system-ui, sans-serif',
  fontSizes: { xs: px(fontSizes.caption), sm: px(fontSizes.caption + 1), md: px(fontSizes.body) },
  fontWeights: { medium: '600' },
  headings: {
    fontFamily: `${headings.fontFamily}, Inter, system-ui, sans-serif`,
    fontWeight: String(headings.fontWeight),
    sizes: { h1: heading(fontSizes.figure), h2: heading(fontSizes.title), h3: heading(fontSizes.body) },
  },
  radius: { md: px(radii.small), lg: px(radii.card), xl: px(radii.large) },
  shadows: { sm: 'none', md: 'none', xl: 'none' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Checkbox: { defaultProps: { radius: 'sm' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    PasswordInput: { defaultProps: { visibilityToggleButtonProps: { 'aria-label': 'Show what is typed' } } },
    SegmentedControl: { defaultProps: { bg: colors.hairline } },
    Text: { defaultProps: { size: 'sm' } },
  },
});

export const cssVariables = () => ({
  variables: tokenVariables,
  light: {
    '--mantine-color-dimmed': colors.muted,
    '--mantine-color-placeholder': colors.muted,
    '--mantine-color-error': tones.error.text,
  },
  dark: {},
});
