import { useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { chatEndpoints, type Message, type MessageRange } from '@wagabout/contract';
import { useAccount } from '@/hooks/account/use-account';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSession } from '@/hooks/app/use-session';
import { toRead, type Read } from '@/hooks/server/use-read';
import { keyOf } from '@/lib/cache/query-keys';
import { mergeMessages, unbrokenRun } from '@/lib/chat/history';
import { useOutbox } from './use-outbox';

const MESSAGES_KEPT_OFFLINE = 100;

export interface History extends Read<Message[]> {
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  loadEarlier(): Promise<unknown>;
}

export function historyKey(id: string): QueryKey {
  return keyOf(chatEndpoints.messages, { params: { id }, query: {} });
}

/** Returns a function that adds messages to a history, in place of their unsent bubbles. */
export function useAddToHistory(): (conversationId: string, messages: Message[]) => void {
  const { queryClient } = useSession();
  const { id: ownId } = useAccount();
  const outbox = useOutbox();

  return (conversationId, messages) => {
    queryClient.setQueryData<Message[]>(historyKey(conversationId), (held) =>
      mergeMessages(held ?? [], messages),
    );
    for (const { senderId, clientId } of messages) if (senderId === ownId) outbox.remove(clientId);
  };
}

/** A conversation's messages, oldest first. A refresh fetches only what the phone has missed. */
export function useHistory(id: string): History {
  const { api, queryClient } = useSession();
  const addToHistory = useAddToHistory();
  const held = (): Message[] => queryClient.getQueryData(historyKey(id)) ?? [];

  /** Resolves to whether more lie beyond the page. */
  async function fetchPage(query: MessageRange, signal?: AbortSignal): Promise<boolean> {
    const page = await api.call(chatEndpoints.messages, { params: { id }, query }, { signal });
    addToHistory(id, page.items);
    return page.nextCursor !== null;
  }

  async function catchUp(signal: AbortSignal): Promise<Message[]> {
    const after = unbrokenRun(held()).at(-1)?.seq;
    const hasMore = await fetchPage({ after }, signal);
    // With nothing held, that was the latest page, and what lies beyond it is older.
    return hasMore && after !== undefined ? catchUp(signal) : held();
  }

  const query = useQuery({
    queryKey: historyKey(id),
    queryFn: ({ signal }) => catchUp(signal),
    gcTime: Infinity,
    structuralSharing: false,
    meta: { keepOffline: true, keepLast: MESSAGES_KEPT_OFFLINE },
  });
  const firstSeq = query.data?.[0]?.seq ?? 1;
  const hasEarlier = firstSeq > 1;
  const earlier = useMutation({ mutationFn: () => fetchPage({ before: firstSeq }) });

  return {
    ...toRead(query, useIsOnline()),
    hasEarlier,
    isLoadingEarlier: earlier.isPending,
    loadEarlier: async () => hasEarlier && !earlier.isPending && earlier.mutateAsync(),
  };
}
