import type { Conversation, Message } from '@wagabout/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { dayOf, nameOf, timeUnder } from '@/lib/chat/chat-words';
import { space } from '@/theme/tokens';
import { PhotoBubble } from './PhotoBubble';
import { TextBubble } from './TextBubble';

interface SideProps {
  isMine: boolean;
  caption: string | null;
  children: ReactNode;
}

/** Puts a bubble on its sender's side, with a small line under it. */
export function Side({ isMine, caption, children }: SideProps): ReactNode {
  return (
    <View style={[styles.side, isMine && styles.mine]}>
      {children}
      {caption ? (
        <Text variant="caption" color="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface BubbleProps {
  conversation: Conversation;
  message: Message;
  isMine: boolean;
}

function Bubble({ conversation, message: { text, imageKey }, isMine }: BubbleProps): ReactNode {
  const { t } = useTranslation();
  const senderName = isMine ? t('chat.you') : nameOf(conversation);
  // The phone's copy of a message can outlast its sender's account, and their photos with it.
  if (imageKey && (isMine || conversation.otherOwner)) {
    return <PhotoBubble photoKey={imageKey} senderName={senderName} />;
  }
  return (
    <TextBubble text={text ?? t('chat.photoRemoved')} isMine={isMine} senderName={senderName} />
  );
}

function DayDivider({ over }: { over: Message }): ReactNode {
  return (
    <Text role="heading" variant="caption" color="muted" centered style={styles.day}>
      {dayOf(over)}
    </Text>
  );
}

interface Props extends Omit<BubbleProps, 'isMine'> {
  next: Message | undefined;
}

/** It draws the next message's divider, so that no row changes height when earlier ones load. */
export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { conversation, message, next } = props;
  const isMine = message.senderId === useAccount().id;
  return (
    <View>
      {message.seq === 1 && <DayDivider over={message} />}
      <Side isMine={isMine} caption={timeUnder(message, next, isMine)}>
        <Bubble conversation={conversation} message={message} isMine={isMine} />
      </Side>
      {next && !isSameDay(message.createdAt, next.createdAt) && <DayDivider over={next} />}
    </View>
  );
});

const styles = StyleSheet.create({
  side: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingTop: space.xs },
  mine: { alignItems: 'flex-end' },
  caption: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  day: { paddingTop: space.md, paddingBottom: space.sm },
});
