import type { InfiniteData } from '@tanstack/react-query';
import { chatEndpoints, type Conversation, type Page } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import { usePagedRead, useRead, type PagedRead, type Read } from '@/hooks/server/use-read';
import { isRefusal } from '@/lib/api/api-error';
import { keyOf } from '@/lib/cache/query-keys';

const WHOLE_INBOX = { query: {} };

export function useConversations(): PagedRead<Conversation> {
  return usePagedRead(chatEndpoints.list, WHOLE_INBOX, { keepOffline: true });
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
