import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['browser/*.test.ts'],
    // The files use the same ports.
    fileParallelism: false,
    // Long enough to bundle the whole app from cold.
    testTimeout: 900_000,
    hookTimeout: 300_000,
  },
});
