import type { Announcement, Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useStack } from '@/hooks/app/use-stack';
import type { PagedRead } from '@/hooks/server/use-read';
import { formatAgo } from '@/lib/format';

interface Props {
  event: Event;
  announcements: PagedRead<Announcement>;
}

export function Announcements({ event: { id, canManage }, announcements }: Props): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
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
