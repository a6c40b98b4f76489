import { notificationEndpoints } from '@wagabout/contract';
import { useRead } from '@/hooks/server/use-read';

export function useUnreadActivity(): number {
  return useRead(notificationEndpoints.unreadCount, {}).data?.count ?? 0;
}
