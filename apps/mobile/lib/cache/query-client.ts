import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/lib/api/api-error';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && !isRefusal(error) },
      // Offline, a write fails at once. The default would hold it and fire it later.
      mutations: { networkMode: 'always', gcTime: 0 },
      // What comes back from the phone's storage stays until a screen asks for it.
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}
