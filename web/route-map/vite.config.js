export default {
  base: '/route-map/',
  worker: { format: 'es' },
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2000, emptyOutDir: true },
};
