import { accountEndpoints } from '@wagabout/contract';
import { useState } from 'react';
import { useServices } from '@/hooks/app/use-services';
import { useSessionState } from '@/hooks/app/use-session';
import { createApiClient } from '@/lib/api/client';

export function useSignIn(): { signIn(): Promise<void>; hasFailed: boolean } {
  const services = useServices();
  const { begin } = useSessionState();
  const [hasFailed, setHasFailed] = useState(false);

  async function attempt(): Promise<void> {
    setHasFailed(false);
    const idToken = await services.signInProvider.requestIdToken();
    if (idToken === null) return;

    const api = createApiClient(services);
    const { token, user } = await api.call(accountEndpoints.signIn, { body: { idToken } });
    await begin(token, user);
  }

  return { signIn: () => attempt().catch(() => setHasFailed(true)), hasFailed };
}
