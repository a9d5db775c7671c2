import { colors } from '@route-manager/core/tokens';
import { defineConfig } from 'vite';
import { tokenVariables } from '../token-variables.js';

const TOKENS = Object.entries(tokenVariables).map(([name, value]) => `${name}: ${value};`);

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
