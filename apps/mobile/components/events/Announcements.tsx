import { announcementEndpoints, type Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/hooks/app/use-stack';
import { usePagedRead } from '@/hooks/server/use-read';
import { formatAgo } from '@/lib/format';
import { ShowMore } from './ShowMore';

export function Announcements({ event: { id, canManage } }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const request = { params: { id }, query: {} };
  const announcements = usePagedRead(announcementEndpoints.list, request, { keepOffline: true });
  if (!canManage && !announcements.data?.length) return null;

  return (
    <Section title={t('events.announcements.title')}>
      <RowCard>
        {canManage && (
          <Row
            icon="add-circle-outline"
            title={t('events.announcements.create')}
            onPress={() => stack.navigate('AnnouncementEditor', { eventId: id })}
          />
        )}
        {announcements.data?.map(({ id, text, createdAt }) => (
          <Row key={id} icon="megaphone-outline" title={text} detail={formatAgo(createdAt)} />
        ))}
      </RowCard>
      <ShowMore read={announcements} />
    </Section>
  );
}
