import { RADIUS_KM } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import type { Nearby } from '@/hooks/dogs/use-nearby';
import { portraits } from '@/theme/portraits';

interface Props {
  nearby: Nearby;
  onChooseRadius(): void;
}

export function NoDogsNearby({ nearby, onChooseRadius }: Props): ReactNode {
  const { t } = useTranslation();
  const { isFiltered, radiusKm, clearFilters, inviteFriend } = nearby;
  return (
    <BlankSlate
      art={portraits.jackRussell}
      title={isFiltered ? t('dogs.nearby.noneFit') : t('dogs.nearby.empty')}
    >
      {isFiltered ? (
        <Button label={t('common.clearFilters')} onPress={clearFilters} />
      ) : (
        <Button label={t('dogs.nearby.inviteFriend')} icon="share-outline" onPress={inviteFriend} />
      )}
      {radiusKm < RADIUS_KM.max && (
        <TextButton label={t('dogs.nearby.widen')} onPress={onChooseRadius} />
      )}
    </BlankSlate>
  );
}
