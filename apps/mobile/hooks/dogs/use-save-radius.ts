import { accountEndpoints, eventEndpoints, nearbyEndpoints } from '@wagabout/contract';
import { useSetAccount } from '@/hooks/account/use-account';
import { useWrite } from '@/hooks/server/use-write';

export function useSaveRadius(): (radiusKm: number) => Promise<void> {
  const setAccount = useSetAccount();
  const update = useWrite(accountEndpoints.update, [nearbyEndpoints.matches, eventEndpoints.list]);
  return async (radiusKm) => setAccount(await update({ body: { radiusKm } }));
}
