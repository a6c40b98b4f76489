import type { GeocodeResult } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

interface Props {
  result: GeocodeResult;
  onPress(): void;
}

export function AddressRow({ result: { label, precision }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leading={<IconDisc icon={precision === 'address' ? 'location' : 'business'} size={38} />}
      title={label}
      detail={t(`map.precision.${precision}`)}
      onPress={onPress}
    />
  );
}
