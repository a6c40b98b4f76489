import { useIsFocused } from '@react-navigation/native';
import { notificationEndpoints, type Notification } from '@wagabout/contract';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';
import { useIsInFront } from '@/hooks/app/use-is-in-front';
import { useWag } from '@/hooks/dogs/use-wag';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useWrite } from '@/hooks/server/use-write';
import { destinationOf } from '@/lib/notifications/destination';
import { useOpenDestination } from './use-open-destination';

export interface ActivityActions {
  open?(): Promise<void>;
  wagBack?(): Promise<void>;
}

interface Activity {
  notifications: PagedRead<Notification>;
  actionsOf(notification: Notification): ActivityActions;
}

function useMarkSeenAsRead({ data, updatedAt }: PagedRead<Notification>): void {
  const markRead = useWrite(notificationEndpoints.markRead, [notificationEndpoints.unreadCount]);
  const isAppInFront = useIsInFront();
  const isInView = useIsFocused() && isAppInFront;
  const through = data?.find(({ readAt }) => readAt === null)?.createdAt;

  useEffect(() => {
    // If this fails they stay unread, and the next load tries again.
    if (isInView && through) markRead({ body: { through } }).catch(noop);
  }, [isInView, through, updatedAt, markRead]);
}

export function useActivity(): Activity {
  const notifications = usePagedRead(
    notificationEndpoints.activity,
    { query: {} },
    { keepOffline: true },
  );
  const openDestination = useOpenDestination();
  const wag = useWag();
  const [waggedDogIds, setWaggedDogIds] = useState<string[]>([]);
  useMarkSeenAsRead(notifications);

  async function wagBack(dogId: string): Promise<void> {
    await wag(dogId, () => setWaggedDogIds((ids) => [...ids, dogId]));
  }

  function isAnswered(dogId: string, waggedAt: string): boolean {
    const hasTurnedMutual = (notifications.data ?? []).some(
      ({ kind, subject, createdAt }) =>
        kind === 'mutual_wag' && subject?.id === dogId && createdAt >= waggedAt,
    );
    return hasTurnedMutual || waggedDogIds.includes(dogId);
  }

  function actionsOf(notification: Notification): ActivityActions {
    const { kind, subject, createdAt } = notification;
    const destination = destinationOf(notification);
    const awaitsWag = kind === 'wag' && subject !== null && !isAnswered(subject.id, createdAt);
    return {
      open: destination ? () => openDestination(destination) : undefined,
      wagBack: awaitsWag ? () => wagBack(subject.id) : undefined,
    };
  }

  return { notifications, actionsOf };
}
