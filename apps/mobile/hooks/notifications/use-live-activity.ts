import { notificationEndpoints } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/hooks/app/use-services';
import { useFrame } from '@/hooks/server/use-frame';
import { useRefresh } from '@/hooks/server/use-write';
import { destinationSchema } from '@/lib/notifications/destination';

const { activity, unreadCount } = notificationEndpoints;

/** Keeps Activity and its count current, whether news comes on the socket or as a push. */
export function useLiveActivity(): void {
  const { push } = useServices();
  const refresh = useRefresh();

  useFrame('notification.new', ({ kind }) => {
    if (kind !== 'message') refresh([activity, unreadCount]);
  });
  // The count alone, so that new rows keep their dots while the owner looks at them.
  useFrame('activity.read', () => refresh([unreadCount]));

  const refreshActivity = useEffectEvent((data: unknown) => {
    const isChat = destinationSchema.safeParse(data).data?.type === 'conversation';
    if (!isChat) refresh([activity, unreadCount]);
  });
  useEffect(() => push.onReceive((data) => refreshActivity(data)), [push]);
}
