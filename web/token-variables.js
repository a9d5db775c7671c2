// The design tokens as CSS variables, such as `--on-brand`, `--radius-card`, `--size-lead` and `--warning-ground`.
import { colors, fontSizes, headings, radii, tones } from '@route-manager/core/tokens';

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const variables = (prefix, values, write = String) =>
  Object.entries(values).map(([name, value]) => [`--${prefix}${kebab(name)}`, write(value)]);

export const tokenVariables = Object.fromEntries([
  ...variables('', colors),
  ...variables('radius-', radii, (px) => `${px}px`),
  ...variables('size-', fontSizes, (px) => `${px / 16}rem`),
  ...variables('heading-', { ...headings, letterSpacing: `${headings.letterSpacing}em` }),
  ...Object.entries(tones).flatMap(([name, tone]) => variables(`${name}-`, tone)),
]);
