import { chatEndpoints } from '@wagabout/contract';
import { useUnreadActivity } from '@/hooks/notifications/use-unread-activity';
import { useRead } from '@/hooks/server/use-read';
import type { InboxSegment } from '@/lib/routes';

export function useUnreadCounts(): Record<InboxSegment, number> {
  const unread = useRead(chatEndpoints.unread, {}, { keepOffline: true });
  return { messages: unread.data?.count ?? 0, activity: useUnreadActivity() };
}
