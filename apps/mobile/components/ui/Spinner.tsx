import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorName } from '@/theme/palette';

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator color={usePalette()[color]} aria-label={t('common.loading')} />;
}
