import type { ServerFrameData, ServerFrameType } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/hooks/app/use-session';

/** Calls the handler with each frame of that type, while the component is mounted. */
export function useFrame<Type extends ServerFrameType>(
  type: Type,
  handler: (data: ServerFrameData<Type>) => void,
): void {
  const { socket } = useSession();
  const handle = useEffectEvent(handler);

  useEffect(
    () =>
      socket.listen({
        onFrame(frame) {
          if (frame.type === type) handle(frame.data as ServerFrameData<Type>);
        },
      }),
    [socket, type],
  );
}
