import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useLocation } from '@/hooks/account/use-location';

/** Shows only while distances are measured from home, as location is off or gave no fix. */
export function ApproximateLocationBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission, position, turnOn } = useLocation();
  if (position !== null) return null;

  const label = permission === 'granted' ? t('common.tryAgain') : t('common.turnOn');
  return (
    <Banner
      icon="navigate-outline"
      message={t('account.location.approximate')}
      action={{ label, onPress: turnOn }}
    />
  );
}
