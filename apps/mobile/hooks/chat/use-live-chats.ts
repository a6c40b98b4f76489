import { chatEndpoints } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/hooks/app/use-session';
import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { historyKey, useAddToHistory } from './use-history';
import { useOutbox } from './use-outbox';

const INBOX_READS = [chatEndpoints.list, chatEndpoints.unread];

/** Keeps Inbox, every history on the phone and the unsent bubbles in step with the socket. */
export function useLiveChats(): void {
  const { socket, queryClient } = useSession();
  const refresh = useRefresh();
  const addToHistory = useAddToHistory();
  const outbox = useOutbox();

  useFrame('message.new', (message) => {
    refresh(INBOX_READS);
    const queryKey = historyKey(message.conversationId);
    const history = queryClient.getQueryState(queryKey);
    if (!history) return;

    addToHistory(message.conversationId, [message]);
    // Adding clears the error of a catch-up that failed, though its messages are still missing.
    if (history.error) void queryClient.invalidateQueries({ queryKey });
  });

  useFrame('message.rejected', ({ clientId, message }) => {
    if (clientId) outbox.takeBack(clientId, message);
    refresh(INBOX_READS);
  });

  useFrame('conversation.read', () => refresh(INBOX_READS));

  // Only a read that starts after the socket has opened is sure to leave no gap before its frames.
  const catchUp = useEffectEvent(() => refresh([...INBOX_READS, chatEndpoints.messages]));
  useEffect(() => socket.listen({ onOpen: () => catchUp() }), [socket]);
}
