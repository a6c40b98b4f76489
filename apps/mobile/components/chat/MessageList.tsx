import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Conversation, Message } from '@wagabout/contract';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Unloaded } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { useBottomBarSlack } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import { usePress } from '@/hooks/app/use-press';
import type { History } from '@/hooks/chat/use-history';
import { useMarkRead } from '@/hooks/chat/use-mark-read';
import { nameOf, unreadInWords } from '@/lib/chat/chat-words';
import type { UnsentMessage } from '@/stores/unsent-store';
import { size, space } from '@/theme/tokens';
import { MessageRow } from './MessageRow';
import { UnsentRow } from './UnsentRow';

type Item = Message | UnsentMessage;

/** Opens at the end, follows new messages from near it, and holds still as older ones load. */
const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** Rises with the keyboard by as much as the composer does. */
function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useBottomBarSlack()} />;
}

type Position = 'atEnd' | 'nearEnd' | 'farUp';

function positionOf({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): Position {
  const screensBelow = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
  if (screensBelow > 1) return 'farUp';
  return screensBelow > CHAT_SCROLLING.autoscrollToBottomThreshold ? 'nearEnd' : 'atEnd';
}

function Earlier({ history }: { history: History }): ReactNode {
  const { t } = useTranslation();
  if (history.isLoadingEarlier) return <Spinner />;
  return (
    history.hasEarlier && <TextButton label={t('chat.earlier')} onPress={history.loadEarlier} />
  );
}

interface Props {
  conversation: Conversation;
  history: History;
  unsent: UnsentMessage[];
}

export function MessageList({ conversation, history, unsent }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const [position, setPosition] = useState<Position>('atEnd');
  const loadEarlier = usePress(history.loadEarlier);
  const messages = history.data ?? [];
  const items = [...messages, ...unsent];
  const unread = useMarkRead(conversation.id, messages, position === 'atEnd');

  // Sending brings the owner back to the end, from however far up they were.
  const unsentBefore = useRef(unsent.length);
  useEffect(() => {
    if (unsent.length > unsentBefore.current) list.current?.scrollToEnd({ animated: true });
    unsentBefore.current = unsent.length;
  }, [unsent.length]);

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    if ('status' in item) return <UnsentRow message={item} />;
    return <MessageRow conversation={conversation} message={item} next={messages[index + 1]} />;
  }

  if (items.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag">
        {history.data ? (
          <BlankSlate
            art="chatbubbles-outline"
            title={t('chat.start.title', { name: nameOf(conversation) })}
            detail={t('chat.start.detail')}
          />
        ) : (
          <Unloaded read={history} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={(item) => ('status' in item ? item.clientId : item.id)}
        getItemType={(item) => (item.text ? 'text' : 'photo')}
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={CHAT_SCROLLING}
        ListHeaderComponent={
          <View style={styles.header}>
            <Earlier history={history} />
          </View>
        }
        onStartReached={loadEarlier.press}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setPosition(positionOf(nativeEvent))}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(position === 'farUp' || unread > 0) && (
        <View style={styles.toLatest}>
          <RoundButton
            icon="chevron-down"
            label={t('chat.latest')}
            count={unread}
            accessibilityValue={unreadInWords(unread)}
            floating
            onPress={() => void list.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  toLatest: { position: 'absolute', right: space.lg, bottom: space.md },
  // The same height with or without its button, so that the messages under it never shift.
  header: { minHeight: size.touch, justifyContent: 'center' },
  content: { paddingBottom: space.sm },
});
