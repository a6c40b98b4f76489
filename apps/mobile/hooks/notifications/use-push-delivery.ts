import { useNavigationState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { useFrame } from '@/hooks/server/use-frame';
import { createPresenter } from '@/lib/notifications/presenter';
import type { Routes } from '@/lib/routes';
import { usePushPermission } from './use-push-permission';

function useTopChatId(): string | null {
  return useNavigationState(({ routes }) => {
    const top = routes.at(-1);
    return top?.name === 'Chat' ? (top.params as Routes['Chat']).conversationId : null;
  });
}

/** Shows the owner's notifications as the system's own, for as long as they are signed in. */
export function usePushDelivery(): void {
  const { push } = useServices();
  const { api, socket, storage } = useSession();
  const isAllowed = usePushPermission().permission === 'granted';
  const topChatId = useTopChatId();
  const chatOnScreen = useEffectEvent(() => (focusManager.isFocused() ? topChatId : null));

  useEffect(() => {
    if (!isAllowed) return;
    let isSignedIn = true;
    const presenter = createPresenter({
      api,
      push,
      storage,
      isSignedIn: () => isSignedIn,
      chatOnScreen: () => chatOnScreen(),
    });
    // What fails here stays unacknowledged, so the next catch-up brings it again.
    const catchUp = (): void => void presenter.catchUp().catch(noop);
    const stopListening = socket.listen({
      onOpen: catchUp,
      onFrame({ type, data }) {
        if (type === 'notification.new') presenter.present(data).catch(noop);
      },
    });
    if (socket.isOpen()) catchUp();

    return () => {
      isSignedIn = false;
      stopListening();
    };
  }, [api, push, socket, storage, isAllowed]);

  useFrame('conversation.read', ({ conversationId }) => void push.dismiss(conversationId));
}
