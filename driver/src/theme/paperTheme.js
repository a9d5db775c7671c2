import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fonts, radii, tones } from './index';

export const paperTheme = {
  ...DefaultTheme,
  roundness: radii.medium,
  // The weight is in the font's file; asking for it again would make Android fall back to the system font.
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.inputBorder,
    error: tones.error.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
  },
};
