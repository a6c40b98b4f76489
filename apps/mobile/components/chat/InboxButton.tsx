import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/RoundButton';
import { useStack } from '@/hooks/app/use-stack';
import { useUnreadCounts } from '@/hooks/chat/use-unread-counts';
import { unreadInWords } from '@/lib/chat/chat-words';

export function InboxButton({ floating }: { floating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { messages, activity } = useUnreadCounts();
  const unread = messages + activity;
  return (
    <RoundButton
      icon="chatbubbles-outline"
      label={t('chat.inbox')}
      count={unread}
      accessibilityValue={unreadInWords(unread)}
      floating={floating}
      onPress={() => stack.navigate('Inbox')}
    />
  );
}
