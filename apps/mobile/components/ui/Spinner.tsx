import * as Gluestack from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette, type ColorName } from '@/theme/palette';

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  return <Gluestack.Spinner color={usePalette()[color]} aria-label={t('common.loading')} />;
}
