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

/** Returns a function that takes the account from a write's reply, with no second request. */
export function useSetAccount(): (account: Account) => void {
  const queryClient = useQueryClient();
  return (account) => void queryClient.setQueryData(keyOf(accountEndpoints.get, {}), account);
}
