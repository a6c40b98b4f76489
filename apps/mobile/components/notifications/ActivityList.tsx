import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { useActivity } from '@/hooks/notifications/use-activity';
import { portraits } from '@/theme/portraits';
import { ActivityRow } from './ActivityRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Marks what it shows as read, so mount it only while it is in view. */
export function ActivityList(): ReactNode {
  const { t } = useTranslation();
  const { notifications, actionsOf } = useActivity();

  return (
    <PagedList
      read={notifications}
      header={<NotificationsOffBanner about="activity" />}
      renderItem={(item) => <ActivityRow notification={item} {...actionsOf(item)} />}
      empty={
        <BlankSlate
          art={portraits.corgi}
          title={t('notifications.activity.empty')}
          detail={t('notifications.activity.emptyDetail')}
        />
      }
    />
  );
}
