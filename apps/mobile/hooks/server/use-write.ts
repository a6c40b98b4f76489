import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Endpoint, RequestOf, ResponseOf } from '@wagabout/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSession } from '@/hooks/app/use-session';
import { isRefusal } from '@/lib/api/api-error';
import { keyOf } from '@/lib/cache/query-keys';

/** Returns a function that reloads every cached read of the given endpoints. */
export function useRefresh(): (endpoints: Endpoint[]) => void {
  const queryClient = useQueryClient();
  return (endpoints) => {
    for (const endpoint of new Set(endpoints)) {
      const queryKey = keyOf(endpoint);
      // A first load that is under way would otherwise be kept, though it may predate the change.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  };
}

/** Returns a function that makes the call, then reloads the reads that it outdates. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  outdates: Endpoint[] = [],
): (request: RequestOf<E>) => Promise<ResponseOf<E>> {
  const { api } = useSession();
  const refresh = useRefresh();
  // Kept until the server answers, so that saving again after a lost reply adds nothing twice.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  const { mutateAsync } = useMutation({
    meta: { endpoint },
    mutationFn: (request: RequestOf<E>) =>
      api.call(endpoint, request, endpoint.idempotent && { idempotencyKey }),
    onSettled(_answer, error) {
      if (!error || isRefusal(error)) setIdempotencyKey(randomUUID());
      // A refusal shows that the screen was behind, and a write with no reply may have landed.
      refresh(outdates);
    },
  });
  return mutateAsync;
}
