// The shared design tokens, and what the phone adds to them: type, spacing and ready-made styles.
import { colors, fontSizes, headings, radii, statusLooks, tones, touchTarget } from '@route-manager/core/tokens';
import { StyleSheet } from 'react-native';
import { scaledSize, textScale } from './textScale';

export { colors, radii, statusLooks, textScale, tones, touchTarget };

export const fonts = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', heading: 'DMSans-ExtraBold' };

function typeStyle(size, fontFamily, maxScale = 2) {
  const isHeading = fontFamily === fonts.heading;
  const fontSize = scaledSize(size, maxScale);
  const lineHeight = Math.round(fontSize * (isHeading ? 1.2 : 1.3));
  const letterSpacing = isHeading ? fontSize * headings.letterSpacing : 0;
  return { maxScale, style: { fontFamily, fontSize, lineHeight, letterSpacing } };
}

/** Text doubles at the largest setting. Headings, and bars that stay on screen, grow less, to leave room for the rest. */
export const typography = {
  display: typeStyle(fontSizes.display, fonts.heading, 1.2),
  figure: typeStyle(fontSizes.figure, fonts.heading, 1.2),
  headline: typeStyle(fontSizes.headline, fonts.heading, 1.3),
  title: typeStyle(fontSizes.title, fonts.heading, 1.4),
  button: typeStyle(fontSizes.lead, fonts.medium, 1.4),
  body: typeStyle(fontSizes.body, fonts.regular),
  strong: typeStyle(fontSizes.body, fonts.medium),
  caption: typeStyle(fontSizes.caption, fonts.regular),
  label: typeStyle(fontSizes.caption, fonts.medium),
  action: typeStyle(fontSizes.body, fonts.medium, 1.3),
  bar: typeStyle(fontSizes.caption, fonts.medium, 1.3),
};

export const gutter = 16;
export const gap = 12;
/** The tab bar and the bar under a main button are equally high, which keeps that button in one spot. */
export const bottomBarHeight = 70;
/** How far a tab's content runs on under the floating tab bar. */
export const tabOverlap = 24;
/** On a tablet or in a desktop browser the app keeps a phone's width. */
export const maxWidth = 520;

export const veils = { light: 'rgba(255, 255, 255, 0.16)', dark: 'rgba(23, 28, 48, 0.6)' };

export const card = {
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
};

const palette = [colors, veils, ...Object.values(tones)].flatMap(Object.values);
const byColor = (property) =>
  StyleSheet.create(Object.fromEntries(palette.map((color) => [color, { [property]: color }])));

/** A style for each colour, as text and as a background. A browser draws these faster than styles made on the spot. */
export const inks = byColor('color');
export const fills = byColor('backgroundColor');
