import { colors, fontSizes, radii, tones } from '@route-manager/core/tokens';
import { defineConfig } from 'vite';

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const variables = (prefix, values, write = String) =>
  Object.entries(values).map(([name, value]) => `--${prefix}${kebab(name)}: ${write(value)};`);

const TOKENS = [
  ...variables('', colors),
  ...variables('radius-', radii, (px) => `${px}px`),
  ...variables('size-', fontSizes, (px) => `${px / 16}rem`),
  ...Object.entries(tones).flatMap(([name, tone]) => variables(`${name}-`, tone)),
];

// The tokens become CSS variables in the build, so the page has its colours before any script runs.
const designTokens = {
  name: 'design-tokens',
  enforce: 'pre',
  transform: (css, file) => (file.endsWith('/styles/base.css') ? `${css}\n:root { ${TOKENS.join(' ')} }` : null),
  transformIndexHtml: () => [{ tag: 'meta', attrs: { name: 'theme-color', content: colors.brand }, injectTo: 'head' }],
};

export default defineConfig({
  base: '/t/',
  plugins: [designTokens],
  worker: { format: 'es' },
  // The one large chunk is MapLibre, which loads only with a map.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2000, emptyOutDir: true },
});
