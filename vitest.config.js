import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,web,e2e}/**/*.test.js'],
    // The default leaves a core idle, which halves the speed on two.
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true },
  },
});
