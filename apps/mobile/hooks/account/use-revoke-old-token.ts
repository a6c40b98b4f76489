import { accountEndpoints } from '@wagabout/contract';
import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useServices } from '@/hooks/app/use-services';
import { useSessionState } from '@/hooks/app/use-session';
import { createApiClient } from '@/lib/api/client';
import type { Services } from '@/services/services';

async function revokeOldToken(services: Services): Promise<void> {
  const { oldTokenStorage } = services;
  const token = await oldTokenStorage.read();
  if (!token) return;

  const api = createApiClient(services, { token, onRejected: () => void oldTokenStorage.clear() });
  await api.call(accountEndpoints.signOut, {});
  await oldTokenStorage.clear();
}

/** Tells the server of a sign-out, as soon as it can be reached. */
export function useRevokeOldToken(): void {
  const services = useServices();
  const { session } = useSessionState();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After a failure, the next start, sign-in or change of network tries again.
    if (isOnline && session !== undefined) revokeOldToken(services).catch(noop);
  }, [services, session, isOnline]);
}
