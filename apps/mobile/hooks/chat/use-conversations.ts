import { useQueries, type InfiniteData } from '@tanstack/react-query';
import { chatEndpoints, type Conversation, type Page } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import { toQueryOptions, usePagedRead, useRead } from '@/hooks/server/use-read';
import type { PagedRead, Read } from '@/hooks/server/use-read';
import { isRefusal } from '@/lib/api/api-error';
import { keyOf } from '@/lib/cache/query-keys';
import { useUnfinishedIds } from './use-outbox';

const WHOLE_INBOX = { query: {} };

export function useInbox(): PagedRead<Conversation> {
  return usePagedRead(chatEndpoints.list, WHOLE_INBOX, { keepOffline: true });
}

/** The server's list, under any chat whose first message has yet to leave this phone. */
export function useConversations(): PagedRead<Conversation> {
  const { api } = useSession();
  const inbox = useInbox();
  const unlistedIds = useUnfinishedIds().filter((id) => inbox.data?.every((one) => one.id !== id));
  const unlisted = useQueries({
    queries: unlistedIds.map((id) => ({
      ...toQueryOptions(keyOf(chatEndpoints.get, { params: { id } }), { keepOffline: true }),
      queryFn: () => api.call(chatEndpoints.get, { params: { id } }),
    })),
  });
  const unstarted = unlisted.flatMap(({ data, error }) =>
    data && !data.lastMessage && !isRefusal(error) ? [data] : [],
  );
  return unstarted.length > 0 ? { ...inbox, data: [...unstarted, ...(inbox.data ?? [])] } : inbox;
}

/** Inbox's copy shows until the conversation's own has loaded, so a chat opens at once. */
export function useConversation(id: string): Read<Conversation> {
  const { queryClient } = useSession();
  const read = useRead(chatEndpoints.get, { params: { id } }, { keepOffline: true });
  if (read.data || isRefusal(read.error)) return read;

  const inbox = queryClient.getQueryData<InfiniteData<Page<Conversation>>>(
    keyOf(chatEndpoints.list, WHOLE_INBOX),
  );
  return { ...read, data: inbox?.pages.flatMap((page) => page.items).find((one) => one.id === id) };
}
