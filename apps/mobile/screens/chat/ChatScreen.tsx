import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { StaleBanner, UnloadedScreen } from '@/components/ui/ReadStates';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/chat/use-conversations';
import { useHistory } from '@/hooks/chat/use-history';
import { useUnsentMessages } from '@/hooks/chat/use-outbox';
import { isRefusal } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/routes';
import { space } from '@/theme/tokens';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  // Read side by side, so that a bubble turns from unsent to sent within one render.
  const history = useHistory(conversationId);
  const unsent = useUnsentMessages(conversationId);

  if (!conversation.data) {
    return (
      <>
        <UnloadedScreen read={conversation} />
        {/* The chat is gone, but what the owner had typed is still theirs. */}
        {isRefusal(conversation.error) && (
          <Composer conversation={{ id: conversationId, canSend: false }} />
        )}
      </>
    );
  }
  return (
    <Screen>
      <ChatHeader conversation={conversation.data} />
      <View style={styles.banner}>
        <StaleBanner read={history} />
      </View>
      <MessageList conversation={conversation.data} history={history} unsent={unsent} />
      <Composer conversation={conversation.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg },
});
