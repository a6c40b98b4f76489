import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const LOOKS = {
  pending: { tone: 'notice' },
  verified: { tone: 'brand', icon: 'checkmark-circle' },
  removed: { tone: 'danger' },
} as const;

export function PlaceStatusPill({ status }: Pick<Place, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`places.status.${status}`)} {...LOOKS[status]} />;
}
