import { vi } from 'vitest';

export const until = (condition, options) =>
  vi.waitUntil(condition, { timeout: 40_000, ...options });
