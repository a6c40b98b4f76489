import { eventEndpoints, invitationEndpoints, type Event } from '@wagabout/contract';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import type { MenuAction } from '@/stores/overlay-store';

type Offered = MenuAction | false | null;

/** Returns a function that opens the ••• menu of Event detail. */
export function useEventMenu(event: Event): () => Promise<void> {
  const { t } = useTranslation();
  const stack = useStack();
  const { showMenu, confirm, toast } = useOverlays();
  const openChat = useOpenChat();
  const cancelEvent = useWrite(eventEndpoints.cancel, EVENT_READS);
  const revokeLink = useWrite(invitationEndpoints.revokeLink, [eventEndpoints.get]);
  const { id, host } = event;
  const isScheduled = event.status === 'scheduled';
  const hasInviteLink = event.visibility === 'private' && event.shareUrl !== null;

  async function cancel(): Promise<void> {
    const confirmed = await confirm({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      destructive: true,
    });
    if (confirmed) await cancelEvent({ params: { id } });
  }

  async function revoke(): Promise<void> {
    const confirmed = await confirm({
      title: t('events.revoke.title'),
      message: t('events.revoke.message'),
      confirmLabel: t('events.revoke.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    await revokeLink({ params: { id } });
    toast(t('events.revoke.done'));
  }

  const forHost: Offered[] = [
    {
      label: t('events.actions.hostAgain'),
      icon: 'repeat',
      run: () => stack.navigate('EventEditor', { copyOf: event }),
    },
    hasInviteLink && { label: t('events.actions.revoke'), icon: 'unlink-outline', run: revoke },
    isScheduled && {
      label: t('events.actions.cancel'),
      icon: 'close-circle-outline',
      destructive: true,
      run: cancel,
    },
  ];
  const forGuest: Offered[] = [
    host && {
      label: t('events.actions.messageHost'),
      icon: 'chatbubble-outline',
      run: () => openChat(host.id),
    },
    {
      label: t('safety.menu.report'),
      icon: 'flag-outline',
      run: () => stack.navigate('FlagEditor', { targetType: 'event', targetId: id }),
    },
  ];

  return () => showMenu(event.title, compact(event.canManage ? forHost : forGuest));
}
