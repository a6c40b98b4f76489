import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { chatEndpoints, type Message } from '@wagabout/contract';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useIsInFront } from '@/hooks/app/use-is-in-front';
import { useSession } from '@/hooks/app/use-session';
import { useIsSocketOpen } from '@/hooks/server/use-is-socket-open';
import { unbrokenRun } from '@/lib/chat/history';

/** Tells the server how far the owner has read, while they are really looking at the chat. */
export function useMarkRead(id: string, messages: Message[] | undefined): void {
  const { api } = useSession();
  const { id: ownId } = useAccount();
  const isOnTop = useIsFocused();
  const isLooking = useIsInFront() && isOnTop;
  const isConnected = useIsSocketOpen();
  const lastSeq = unbrokenRun(messages ?? []).findLast(({ senderId }) => senderId !== ownId)?.seq;
  const { mutate: markRead } = useMutation({
    mutationFn: (seq: number) =>
      api.call(chatEndpoints.markRead, { params: { id }, body: { seq } }),
    retry: 2,
  });

  useEffect(() => {
    if (isLooking && isConnected && lastSeq) markRead(lastSeq);
  }, [isLooking, isConnected, lastSeq, markRead]);
}
