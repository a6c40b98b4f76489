import type { Point } from '@wagabout/contract';
import { useAccount } from '@/hooks/account/use-account';

/** Where the owner searches from. For screens past onboarding, which sets it. */
export function useOrigin(): Point {
  const { origin } = useAccount();
  if (!origin) throw new Error('This hook was called before onboarding.');
  return origin;
}
