import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { DangerRow } from '@/components/ui/Row';
import { useAccount } from '@/hooks/account/use-account';
import { useStack } from '@/hooks/app/use-stack';

/** Lets staff remove a place from its own screen. Owners see nothing. */
export function RemovePlaceRow({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  const { role } = useAccount();
  if (role === 'owner' || place.status === 'removed') return null;
  return (
    <RowCard>
      <DangerRow
        label={t('staff.ruling.place.title')}
        onPress={() => navigate('RulingEditor', { place })}
      />
    </RowCard>
  );
}
