import type { DogProfile } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { Wrap } from '@/components/ui/Wrap';

interface Props {
  dog: DogProfile;
  /** Leaves out the energy pill when there is a wag pill, so that they fit on one line. */
  brief?: boolean;
  isMatch?: boolean;
}

export function DogPills({ dog: { size, energy, wags }, brief, isMatch }: Props): ReactNode {
  const { t } = useTranslation();
  const hasWagged = wags.receivedBy.length > 0;
  const wagLabel = wags.mutual ? t('dogs.wag.mutual') : t('dogs.wag.received');
  return (
    <Wrap>
      <Pill label={t(`myDogs.size.${size}`)} />
      {!(brief && hasWagged) && <Pill label={t(`dogs.energy.${energy}`)} />}
      {hasWagged && <Pill label={wagLabel} tone="wag" icon="paw" />}
      {isMatch && <Pill label={t('dogs.profile.match')} tone="wag" icon="sparkles" />}
    </Wrap>
  );
}
