import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file holds up to a dozen connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 40_000 } },
  },
});
