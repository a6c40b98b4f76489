import { useMutation, useQuery } from '@tanstack/react-query';
import type { Message } from '@wagabout/contract';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { toRead, type Read } from '@/hooks/server/use-read';
import { useHistories } from './use-histories';

export interface History extends Read<Message[]> {
  isLoadingEarlier: boolean;
  hasEarlierFailed: boolean;
  loadEarlier(): Promise<unknown>;
}

/** A conversation's messages, oldest first. A refresh fetches only what the phone has missed. */
export function useHistory(id: string): History {
  const histories = useHistories();
  const query = useQuery(histories.queryOf(id));
  const firstSeq = query.data?.[0]?.seq ?? 1;
  const hasEarlier = firstSeq > 1;
  const earlier = useMutation({ mutationFn: () => histories.fetchPage(id, { before: firstSeq }) });

  return {
    ...toRead(query, useIsOnline()),
    isLoadingEarlier: earlier.isPending,
    hasEarlierFailed: earlier.isError,
    loadEarlier: async () => hasEarlier && !earlier.isPending && earlier.mutateAsync(),
  };
}
