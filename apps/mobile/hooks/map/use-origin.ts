import type { Point } from '@wagabout/contract';
import { useAccount } from '@/hooks/account/use-account';
import { usePosition } from '@/hooks/account/use-location';

/** Where the owner searches from. For screens past onboarding, which sets it. */
export function useOrigin(): Point {
  const { origin } = useAccount();
  if (!origin) throw new Error('This hook was called before onboarding.');
  return origin;
}

/** Where the owner is now. The origin lags behind it when they travel with no network. */
export function useWhereabouts(): Point {
  const origin = useOrigin();
  return usePosition() ?? origin;
}
