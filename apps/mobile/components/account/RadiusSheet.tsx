import { RADIUS_KM } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { useSaveRadius } from '@/hooks/account/use-save-radius';
import { formatKm } from '@/lib/format';

/** Changes the account's radius. */
export function RadiusSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const saveRadius = useSaveRadius();
  const [radiusKm, setRadiusKm] = useState(useAccount().radiusKm);

  return (
    <Sheet title={t('dogs.radius.title')} onClose={onClose}>
      <Text variant="largeTitle" centered aria-live="polite">
        {formatKm(radiusKm)}
      </Text>
      <Slider
        {...RADIUS_KM}
        value={radiusKm}
        lessLabel={t('dogs.radius.less')}
        moreLabel={t('dogs.radius.more')}
        onChange={setRadiusKm}
      />
      <Text variant="secondary" color="muted" centered>
        {t('dogs.radius.detail')}
      </Text>
      <Button label={t('common.save')} onPress={() => saveRadius(radiusKm).then(onClose)} />
    </Sheet>
  );
}
