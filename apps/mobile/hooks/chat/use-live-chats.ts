import { chatEndpoints } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/hooks/app/use-session';
import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { INBOX_READS } from '@/lib/cache/outdated-reads';
import { useInbox } from './use-conversations';
import { useHistories } from './use-histories';
import { useOutbox } from './use-outbox';

/** Keeps Inbox, every history on the phone and the unsent bubbles in step with the socket. */
export function useLiveChats(): void {
  const { socket } = useSession();
  const refresh = useRefresh();
  const histories = useHistories();
  const outbox = useOutbox();
  // Read behind every screen, so that it is current when the network goes.
  useInbox();

  useFrame('message.new', (message) => {
    refresh(INBOX_READS);
    histories.receive(message);
  });

  useFrame('message.rejected', ({ clientId, message }) => {
    if (clientId) outbox.takeBack(clientId, message);
    refresh([...INBOX_READS, chatEndpoints.get]);
  });

  useFrame('conversation.read', () => refresh(INBOX_READS));

  // Only a read that starts after the socket has opened is sure to leave no gap before its frames.
  const catchUp = useEffectEvent(() => {
    refresh([...INBOX_READS, chatEndpoints.messages]);
    // A message that reads "Not sent" may have arrived, with only its answer lost.
    for (const id of outbox.unconfirmedChatIds()) histories.catchUp(id);
  });
  useEffect(() => socket.listen({ onOpen: () => catchUp() }), [socket]);
}
