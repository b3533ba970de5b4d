import { defineConfig } from 'vitest/config';

// These start and kill real processes, which takes minutes, so `make test` leaves them out.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    fileParallelism: false,
    testTimeout: 400_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 180_000, interval: 20 } },
  },
});
