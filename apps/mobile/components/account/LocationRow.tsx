import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useLocation } from '@/hooks/account/use-location';

export function LocationRow(): ReactNode {
  const { t } = useTranslation();
  const { permission, turnOn } = useLocation();
  const isAllowed = permission === 'granted';
  const isDenied = permission === 'denied';
  const action = isDenied ? t('common.turnOn') : t('account.location.allow');

  return (
    <Row
      leading={<IconDisc icon="navigate" tone={isDenied ? 'notice' : 'brand'} />}
      title={t('account.location.use')}
      strong
      detail={isDenied ? t('account.location.denied') : t('account.location.whileOpen')}
      value={isAllowed ? t('account.location.allowed') : undefined}
      aside={!isAllowed && <TextButton label={action} onPress={turnOn} />}
    />
  );
}
