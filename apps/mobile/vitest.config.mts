import { defineConfig } from 'vitest/config';

// Vitest runs only the tests of the injected page script. Jest runs the rest of the app's tests.
export default defineConfig({
  test: {
    include: ['test/player-page/**/*.test.ts'],
    globalSetup: 'test/player-page/support/globalSetup.ts',
    fileParallelism: false,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
