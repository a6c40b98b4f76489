import type { Conversation } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { useStack } from '@/hooks/app/use-stack';
import { useDraft, useUnsentMessages } from '@/hooks/chat/use-outbox';
import { nameOf } from '@/lib/chat/chat-words';
import { formatStamp } from '@/lib/format';
import type { ColorName } from '@/theme/palette';
import { space } from '@/theme/tokens';

interface Props {
  conversation: Conversation;
}

/** What most needs the owner: a failed send, then unread words, then their own draft. */
function usePreview({ id, lastMessage, unreadCount }: Conversation): [string, ColorName] {
  const { t } = useTranslation();
  const { id: ownId } = useAccount();
  const draft = useDraft(id).text.trim();
  const failed = useUnsentMessages(id).find(({ status }) => status === 'failed');

  if (failed) return [t('chat.unsent', { preview: failed.text ?? t('chat.photo') }), 'danger'];
  if (draft && unreadCount === 0) return [t('chat.draft', { preview: draft }), 'muted'];
  const preview = lastMessage?.text ?? t('chat.photo');
  return [
    lastMessage?.senderId === ownId ? t('chat.yours', { preview }) : preview,
    unreadCount > 0 ? 'text' : 'muted',
  ];
}

export function ConversationRow({ conversation }: Props): ReactNode {
  const { id, otherOwner, lastMessageAt, unreadCount } = conversation;
  const { t } = useTranslation();
  const stack = useStack();
  const [preview, previewColor] = usePreview(conversation);
  const dogName = otherOwner?.dog && ` · ${otherOwner.dog.name}`;

  return (
    <Tappable onPress={() => stack.navigate('Chat', { conversationId: id })} style={styles.row}>
      <Avatar photoKey={otherOwner?.dog?.photoKey} size={52} />
      <View style={styles.wide}>
        <View style={styles.line}>
          <Text color="muted" numberOfLines={1} style={styles.wide}>
            <Text variant="strong" color={otherOwner ? 'text' : 'muted'}>
              {nameOf(conversation)}
            </Text>
            {dogName}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {lastMessageAt && formatStamp(lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color={previewColor} numberOfLines={1} style={styles.wide}>
            {preview}
          </Text>
          {unreadCount > 0 && (
            <View aria-label={t('chat.unread', { number: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
});
