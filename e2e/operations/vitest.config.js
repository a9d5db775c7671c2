// Checks that are slow, or need other programs or the registry. `.ci/run` starts the services and runs them, one file at a
// time because one of them restarts the database.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/operations/*.check.js'],
    fileParallelism: false,
    testTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 200 } },
  },
});
