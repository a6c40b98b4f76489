import { vi } from 'vitest';

export const until = (condition) => vi.waitUntil(condition, { timeout: 40_000 });
