import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/app/use-services';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';

interface Props {
  /** What the owner is missing, which is the reason given for asking. */
  about?: 'alerts' | 'activity';
}

export function NotificationsOffBanner({ about = 'alerts' }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { permission, ask } = usePushPermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: links.openSettings }
      : { label: t('common.turnOn'), onPress: ask };
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`notifications.off.${about}`)}
      action={action}
    />
  );
}
