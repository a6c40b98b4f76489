import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { useStack } from '@/hooks/app/use-stack';
import { useConversations } from '@/hooks/chat/use-conversations';
import { portraits } from '@/theme/portraits';
import { ConversationRow } from './ConversationRow';

export function ConversationList(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const conversations = useConversations();
  return (
    <PagedList
      read={conversations}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      empty={
        <BlankSlate art={portraits.corgi} title={t('chat.empty')} detail={t('chat.emptyDetail')}>
          <Button
            label={t('chat.emptyAction')}
            icon="paw"
            onPress={() => stack.popTo('Home', { screen: 'Nearby' })}
          />
        </BlankSlate>
      }
    />
  );
}
