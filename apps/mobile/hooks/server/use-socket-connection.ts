import { focusManager } from '@tanstack/react-query';
import { accountEndpoints } from '@wagabout/contract';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSession } from '@/hooks/app/use-session';
import { keyOf } from '@/lib/cache/query-keys';

/** Keeps the session's socket open whenever there is a network. */
export function useSocketConnection(): void {
  const { socket, queryClient } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    socket.start();
    const stopWatchingFocus = focusManager.subscribe((isInFront) => isInFront && socket.wake());
    return () => {
      stopWatchingFocus();
      socket.stop();
    };
  }, [socket, isOnline]);

  useEffect(() => {
    let mayHaveMissedFrames = false;
    return socket.listen({
      onClose: () => (mayHaveMissedFrames = true),
      onOpen() {
        if (mayHaveMissedFrames) void queryClient.invalidateQueries();
      },
      // The account's reply tells a sign-out (401) from a suspension.
      onSessionEnded: () =>
        void queryClient.invalidateQueries({ queryKey: keyOf(accountEndpoints.get) }),
    });
  }, [socket, queryClient]);
}
