import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  worker: { format: 'es' },
  // MapLibre is one large file, which loads only when a map shows.
  build: { emptyOutDir: true, chunkSizeWarningLimit: 1200, assetsInlineLimit: 0 },
});
