import { accountEndpoints, eventEndpoints, nearbyEndpoints } from '@wagabout/contract';
import { useWrite } from '@/hooks/server/use-write';
import { useSetAccount } from './use-account';

export function useSaveRadius(): (radiusKm: number) => Promise<void> {
  const setAccount = useSetAccount();
  const update = useWrite(accountEndpoints.update, [nearbyEndpoints.matches, eventEndpoints.list]);
  return async (radiusKm) => setAccount(await update({ body: { radiusKm } }));
}
