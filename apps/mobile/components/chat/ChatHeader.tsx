import type { Conversation } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { MenuButton } from '@/components/ui/MenuButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useStack } from '@/hooks/app/use-stack';
import { useChatMenu } from '@/hooks/chat/use-chat-menu';
import { useIsSocketOpen } from '@/hooks/server/use-is-socket-open';
import { nameOf } from '@/lib/chat/chat-words';
import { size, space } from '@/theme/tokens';

interface Props {
  conversation: Conversation;
}

function OtherOwner({ conversation }: Props): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const isOnline = useIsOnline();
  const isConnecting = !useIsSocketOpen() && isOnline;
  const dog = conversation.otherOwner?.dog;
  const detail = isConnecting
    ? t('chat.connecting')
    : dog && t('dogs.profile.ownerOf', { name: dog.name });

  const content = (
    <View style={styles.owner}>
      <Avatar photoKey={dog?.photoKey} size={40} />
      <View style={styles.words}>
        <Text role="heading" variant="strong" numberOfLines={1}>
          {nameOf(conversation)}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
  if (!dog) return content;
  return (
    <Tappable onPress={() => stack.navigate('DogProfile', { dogId: dog.id })}>{content}</Tappable>
  );
}

export function ChatHeader({ conversation }: Props): ReactNode {
  const { id, otherOwner } = conversation;
  const openMenu = useChatMenu(id);
  return (
    <TopBar title={<OtherOwner conversation={conversation} />}>
      {otherOwner && <MenuButton onPress={() => openMenu(otherOwner)} />}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  owner: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
