import { eventGuestEndpoints, type Event, type Guest } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import type { MenuAction } from '@/stores/overlay-store';

/** Returns a function that opens a guest's menu, or nothing when there is nothing to see or do. */
export function useGuestMenu(event: Event, guest: Guest): (() => Promise<void>) | undefined {
  const { t } = useTranslation();
  const stack = useStack();
  const account = useAccount();
  const { showMenu, confirm } = useOverlays();
  const openChat = useOpenChat();
  const removeGuest = useWrite(eventGuestEndpoints.remove, EVENT_READS);
  const params = { id: event.id, userId: guest.id };
  const name = guest.displayName;

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('events.guests.remove.title', { name }),
      message: t('events.guests.remove.message'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (confirmed) await removeGuest({ params });
  }

  const items: MenuAction[] = guest.dogs.map((dog) => ({
    label: t('events.guests.see', { name: dog.name }),
    icon: 'paw-outline',
    run: () => stack.navigate('DogProfile', { dogId: dog.id }),
  }));
  if (event.canManage && guest.id !== account.id) {
    items.push(
      {
        label: t('common.messageOwner', { name }),
        icon: 'chatbubble-outline',
        run: () => openChat(guest.id),
      },
      {
        label: t('events.guests.remove.action'),
        icon: 'person-remove-outline',
        destructive: true,
        run: remove,
      },
    );
  }

  async function open(): Promise<void> {
    await (items.length === 1 ? items[0]?.run() : showMenu(name, items));
  }

  return items.length > 0 ? open : undefined;
}
