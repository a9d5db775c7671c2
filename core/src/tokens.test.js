import { expect, test } from 'vitest';
import { colors, tones } from './tokens.js';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const onLight = [colors.text, colors.muted, colors.brand].flatMap((text) =>
  [colors.surface, colors.tint, colors.page].map((ground) => ({ text, ground })),
);

test.each([...Object.values(tones), ...onLight, { text: colors.onBrandMuted, ground: colors.brand }])(
  '$text on $ground has a contrast of at least 4.5',
  ({ text, ground }) => {
    const [dark, light] = [luminance(text), luminance(ground)].sort((a, b) => a - b);
    expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
