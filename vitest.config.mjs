import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend}/**/*.test.ts'],
    globalSetup: 'backend/test/build-workers.mjs',
    // Far from UTC, so that a date read in the machine's zone shows up as a wrong day.
    env: { TZ: 'Pacific/Auckland' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
