import { useSyncExternalStore } from 'react';
import { useSession } from '@/hooks/app/use-session';

export function useIsSocketOpen(): boolean {
  const { socket } = useSession();
  return useSyncExternalStore(
    (onChange) => socket.listen({ onOpen: onChange, onClose: onChange }),
    socket.isOpen,
  );
}
