import { useQueryClient } from '@tanstack/react-query';
import { accountEndpoints, type Account } from '@wagabout/contract';
import { createContext } from 'react';
import { useProvided } from '@/hooks/app/use-provided';
import { keyOf } from '@/lib/cache/query-keys';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in owner's account, which is loaded before any screen past Sign-in shows. */
export function useAccount(): Account {
  return useProvided(AccountContext);
}

/** Returns a function that takes the account, or some of its fields, from a write's reply. */
export function useSetAccount(): (fields: Partial<Account>) => void {
  const queryClient = useQueryClient();
  const queryKey = keyOf(accountEndpoints.get, {});
  return (fields) => {
    queryClient.setQueryData<Account>(queryKey, (account) => account && { ...account, ...fields });
    // A read that is under way may predate the write, so it starts over.
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  };
}
