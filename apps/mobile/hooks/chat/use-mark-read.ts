import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { chatEndpoints, type Message } from '@wagabout/contract';
import { useEffect, useState } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useIsInFront } from '@/hooks/app/use-is-in-front';
import { useSession } from '@/hooks/app/use-session';
import { useIsSocketOpen } from '@/hooks/server/use-is-socket-open';
import { unbrokenRun } from '@/lib/chat/history';

/**
 * Tells the server how far the owner has read, going by when they last looked at the chat's end.
 * Returns how many messages have arrived since.
 */
export function useMarkRead(id: string, messages: Message[], isAtEnd: boolean): number {
  const { api } = useSession();
  const { id: ownId } = useAccount();
  const isOnTop = useIsFocused();
  const isLooking = useIsInFront() && isOnTop && isAtEnd;
  const isConnected = useIsSocketOpen();
  const { mutate: markRead } = useMutation({
    mutationFn: (seq: number) =>
      api.call(chatEndpoints.markRead, { params: { id }, body: { seq } }),
    retry: 2,
  });

  const received = unbrokenRun(messages).filter(({ senderId }) => senderId !== ownId);
  const lastSeq = received.at(-1)?.seq ?? 0;
  const [seenSeq, setSeenSeq] = useState(0);
  if (isLooking && lastSeq > seenSeq) setSeenSeq(lastSeq);

  useEffect(() => {
    if (isConnected && seenSeq > 0) markRead(seenSeq);
  }, [isConnected, seenSeq, markRead]);

  return received.filter(({ seq }) => seq > seenSeq).length;
}
