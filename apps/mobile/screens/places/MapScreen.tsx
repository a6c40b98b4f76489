import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '@/components/chat/InboxButton';
import { Screen } from '@/components/ui/Screen';
import { LargeTitleBar } from '@/components/ui/TopBar';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.Map')}>
        <InboxButton />
      </LargeTitleBar>
    </Screen>
  );
}
