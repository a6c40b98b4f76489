import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Endpoint, RequestOf, ResponseOf } from '@wagabout/contract';
import { useCallback } from 'react';
import { useSession } from '@/hooks/app/use-session';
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

/** Gives the idempotency key of the form that is being saved. */
export type ClaimKey = () => Promise<string>;

/** A create cannot be called without a key, so that none adds twice after a lost reply. */
type Write<E extends Endpoint> = (
  request: RequestOf<E>,
  ...claimKey: E extends { idempotent: true } ? [ClaimKey] : []
) => Promise<ResponseOf<E>>;

/** Returns a function that makes the call, then reloads the reads that it outdates. */
export function useWrite<E extends Endpoint>(endpoint: E, outdates: Endpoint[] = []): Write<E> {
  const { api } = useSession();
  const refresh = useRefresh();

  const { mutateAsync } = useMutation({
    meta: { endpoint },
    mutationFn: async ({ request, claimKey }: { request: RequestOf<E>; claimKey?: ClaimKey }) =>
      api.call(endpoint, request, { idempotencyKey: await claimKey?.() }),
    // A refusal shows that the screen was behind, and a write with no reply may have landed.
    onSettled: () => refresh(outdates),
  });
  return useCallback(
    (request: RequestOf<E>, claimKey?: ClaimKey) => mutateAsync({ request, claimKey }),
    [mutateAsync],
  );
}
