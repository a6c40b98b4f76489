import { dogEnergySchema, dogSizeSchema } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import type { Nearby } from '@/hooks/dogs/use-nearby';
import { formatKm } from '@/lib/format';
import { FilterChip } from './FilterChip';

interface Props {
  nearby: Nearby;
  onChooseRadius(): void;
}

export function NearbyFilters({ nearby, onChooseRadius }: Props): ReactNode {
  const { t } = useTranslation();
  const { radiusKm, filters, setFilters } = nearby;
  return (
    <Wrap>
      <Chip
        label={t('dogs.radius.within', { distance: formatKm(radiusKm) })}
        selected
        opensMenu
        onPress={onChooseRadius}
      />
      <FilterChip
        title={t('myDogs.fields.size')}
        options={dogSizeSchema.options}
        chosen={filters.size}
        labelOf={(size) => t(`myDogs.size.${size}`)}
        onChange={(size) => setFilters({ size })}
      />
      <FilterChip
        title={t('myDogs.fields.energy')}
        options={dogEnergySchema.options}
        chosen={filters.energy}
        labelOf={(energy) => t(`dogs.energy.${energy}`)}
        onChange={(energy) => setFilters({ energy })}
      />
    </Wrap>
  );
}
