import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationList } from '@/components/chat/ConversationList';
import { ActivityList } from '@/components/notifications/ActivityList';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import { useUnreadCounts } from '@/hooks/chat/use-unread-counts';
import type { InboxSegment, ScreenProps } from '@/lib/routes';

const SEGMENTS: InboxSegment[] = ['messages', 'activity'];

export function InboxScreen({ navigation, route }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const unread = useUnreadCounts();
  const shown = route.params?.segment ?? 'messages';

  return (
    <Screen>
      <TopBar title={t('chat.inbox')} />
      <Pinned>
        <Segments
          options={SEGMENTS}
          labelOf={(segment) => t(`chat.segments.${segment}`)}
          countOf={(segment) => (segment === shown ? 0 : unread[segment])}
          value={shown}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </Pinned>
      {shown === 'messages' ? <ConversationList /> : <ActivityList />}
    </Screen>
  );
}
