import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/RoundButton';
import { useStack } from '@/hooks/app/use-stack';

export function InboxButton({ floating }: { floating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <RoundButton
      icon="chatbubbles-outline"
      label={t('chat.inbox')}
      floating={floating}
      onPress={() => stack.navigate('Inbox')}
    />
  );
}
