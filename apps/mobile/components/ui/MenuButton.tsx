import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '@/hooks/app/use-press';
import { RoundButton } from './RoundButton';

/** The ••• of a top bar. */
export function MenuButton(props: { floating?: boolean; onPress: PressHandler }): ReactNode {
  const { t } = useTranslation();
  return <RoundButton icon="ellipsis-horizontal" label={t('common.moreActions')} {...props} />;
}
