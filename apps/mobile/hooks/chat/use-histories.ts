import type { QueryFunction, QueryKey, QueryMeta } from '@tanstack/react-query';
import { chatEndpoints, type Message, type MessageRange } from '@wagabout/contract';
import { noop } from 'es-toolkit/function/noop';
import { useAccount } from '@/hooks/account/use-account';
import { useSession } from '@/hooks/app/use-session';
import { keyOf } from '@/lib/cache/query-keys';
import { mergeMessages, unbrokenRun } from '@/lib/chat/history';
import { useOutbox } from './use-outbox';

const MESSAGES_KEPT_OFFLINE = 100;

interface HistoryQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<Message[]>;
  gcTime: number;
  structuralSharing: boolean;
  meta: QueryMeta;
}

interface Histories {
  queryOf(id: string): HistoryQuery;
  /** Resolves to whether more lie beyond the page. */
  fetchPage(id: string, range: MessageRange): Promise<boolean>;
  /** Fetches what a chat has missed, whether or not it is on screen. */
  catchUp(id: string): void;
  /** Adds a message from the socket, and fetches any that the phone lacks before it. */
  receive(message: Message): void;
}

function historyKey(id: string): QueryKey {
  return keyOf(chatEndpoints.messages, { params: { id }, query: {} });
}

/** The phone's copy of each conversation, by the conversation's id. */
export function useHistories(): Histories {
  const { api, queryClient } = useSession();
  const { id: ownId } = useAccount();
  const outbox = useOutbox();
  const heldIn = (id: string): Message[] => queryClient.getQueryData(historyKey(id)) ?? [];

  function add(id: string, messages: Message[]): void {
    queryClient.setQueryData(historyKey(id), mergeMessages(heldIn(id), messages));
    for (const { senderId, clientId } of messages) if (senderId === ownId) outbox.remove(clientId);
  }

  async function fetchPage(
    id: string,
    query: MessageRange,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const page = await api.call(chatEndpoints.messages, { params: { id }, query }, { signal });
    add(id, page.items);
    return page.nextCursor !== null;
  }

  async function fetchMissed(id: string, signal: AbortSignal): Promise<Message[]> {
    const after = unbrokenRun(heldIn(id)).at(-1)?.seq;
    const hasMore = await fetchPage(id, { after }, signal);
    // With nothing held, that was the latest page, and what lies beyond it is older.
    return hasMore && after !== undefined ? fetchMissed(id, signal) : heldIn(id);
  }

  function queryOf(id: string): HistoryQuery {
    return {
      queryKey: historyKey(id),
      queryFn: ({ signal }) => fetchMissed(id, signal),
      gcTime: Infinity,
      structuralSharing: false,
      meta: { keepOffline: true, keepLast: MESSAGES_KEPT_OFFLINE },
    };
  }

  function catchUp(id: string): void {
    // If this fails, opening the chat tries again.
    queryClient.query(queryOf(id)).catch(noop);
  }

  function receive(message: Message): void {
    const { conversationId: id, seq } = message;
    const heldThrough = unbrokenRun(heldIn(id)).at(-1)?.seq;
    if (heldThrough === undefined || seq > heldThrough + 1) catchUp(id);
    add(id, [message]);
  }

  return { queryOf, fetchPage, catchUp, receive };
}
