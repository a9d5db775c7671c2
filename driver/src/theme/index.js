// The shared design tokens, and what the phone adds to them: type, spacing and shadows.
import { colors, fontSizes, radii, statusLooks, tones as sharedTones, touchTarget } from '@route-manager/core/tokens';
import { scaledSize } from './textScale';

export { colors, radii, statusLooks, touchTarget };

export const tones = { ...sharedTones, quiet: { text: colors.brand, ground: colors.onBrandMuted } };

export const fonts = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', bold: 'Inter-Bold' };

const typeStyle = (size, fontFamily, maxScale = 2) => ({
  maxScale,
  style: { fontFamily, fontSize: scaledSize(size, maxScale), lineHeight: scaledSize(Math.round(size * 1.3), maxScale) },
});

/** Text doubles at the largest setting. Headings, and bars that stay on screen, grow less, to leave room for the rest. */
export const typography = {
  display: typeStyle(fontSizes.display, fonts.bold, 1.2),
  headline: typeStyle(fontSizes.headline, fonts.bold, 1.3),
  title: typeStyle(fontSizes.title, fonts.bold, 1.4),
  button: typeStyle(fontSizes.lead, fonts.bold, 1.4),
  lead: typeStyle(fontSizes.lead, fonts.medium, 1.8),
  body: typeStyle(fontSizes.body, fonts.regular),
  strong: typeStyle(fontSizes.body, fonts.medium),
  caption: typeStyle(fontSizes.caption, fonts.regular),
  label: typeStyle(fontSizes.caption, fonts.medium),
  action: typeStyle(fontSizes.body, fonts.medium, 1.3),
  bar: typeStyle(fontSizes.caption, fonts.medium, 1.3),
};

export const gutter = 20;
export const gap = 12;
/** The tab bar and the bar under a main button are equally high, which keeps that button in one spot. */
export const bottomBarHeight = 64;
/** On a tablet or in a desktop browser the app keeps a phone's width. */
export const maxWidth = 520;

export const veils = {
  faint: 'rgba(255, 255, 255, 0.07)',
  light: 'rgba(255, 255, 255, 0.16)',
  track: 'rgba(255, 255, 255, 0.3)',
  shade: 'rgba(16, 24, 23, 0.28)',
  dark: 'rgba(16, 24, 23, 0.6)',
};

export const shadows = {
  raised: '0 3px 12px rgba(16, 24, 23, 0.07)',
  brand: '0 6px 16px rgba(33, 102, 95, 0.28)',
  upward: '0 -6px 18px rgba(16, 24, 23, 0.06)',
};
