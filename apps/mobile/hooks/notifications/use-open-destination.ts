import { StackActions } from '@react-navigation/native';
import { invitationEndpoints } from '@wagabout/contract';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import type { Destination } from '@/lib/notifications/destination';
import type { Routes } from '@/lib/routes';

/** Returns a function that opens a destination over whatever is showing, so no draft is lost. */
export function useOpenDestination(): (destination: Destination) => Promise<void> {
  const { t } = useTranslation();
  const stack = useStack();
  const { toast } = useOverlays();
  const openChat = useOpenChat();
  const acceptInvite = useWrite(invitationEndpoints.acceptLink, EVENT_READS);

  function show<Name extends keyof Routes>(name: Name, params: Routes[Name]): void {
    const top = stack.getState().routes.at(-1);
    if (top?.name === name && isEqual(top.params, params)) return;
    stack.dispatch(StackActions.push(name, params));
  }

  return async (destination) => {
    switch (destination.type) {
      case 'dog':
        return show('DogProfile', { dogId: destination.id });
      case 'conversation':
        return stack.navigate('Chat', { conversationId: destination.id }, { pop: true });
      case 'chat_with':
        return openChat(destination.ownerId);
      case 'inbox':
        return show('Inbox', { segment: destination.segment });
      case 'event':
        return show('EventDetail', { eventId: destination.id });
      case 'invite': {
        const event = await acceptInvite({ params: { code: destination.code } });
        return show('EventDetail', { eventId: event.id });
      }
      case 'place':
        return show('PlaceDetail', { placeId: destination.id });
      case 'report':
        return show('ReportDetail', { reportId: destination.id });
      case 'offer':
        return show('Offers', undefined);
      case 'ticket':
        return show('Support', undefined);
      case 'broken_link':
        return toast(t('notifications.links.broken'));
    }
  };
}
