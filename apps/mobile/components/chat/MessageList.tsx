import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Conversation, Message } from '@wagabout/contract';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NativeScrollEvent, ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Unloaded } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { useBottomBarSlack } from '@/components/ui/Screen';
import { usePress } from '@/hooks/app/use-press';
import type { History } from '@/hooks/chat/use-history';
import { useMarkRead } from '@/hooks/chat/use-mark-read';
import { nameOf, unreadInWords } from '@/lib/chat/chat-words';
import type { UnsentMessage } from '@/stores/unsent-store';
import { space } from '@/theme/tokens';
import { EarlierStatus } from './EarlierStatus';
import { MessageRow } from './MessageRow';
import { UnsentRow } from './UnsentRow';

type Item = Message | UnsentMessage;

/** Opens at the end, follows new messages from near it, and holds still as older ones load. */
const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // A message that arrived midway through a glide would find the list too far from its end.
  animateAutoScrollToBottom: false,
};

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

interface Props {
  conversation: Conversation;
  history: History;
  unsent: UnsentMessage[];
}

export function MessageList({ conversation, history, unsent }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const [position, setPosition] = useState<Position>('atEnd');
  const [isNearTop, setIsNearTop] = useState(true);
  const loadEarlier = usePress(history.loadEarlier);
  const messages = history.data ?? [];
  const items = [...messages, ...unsent];
  const unread = useMarkRead(conversation.id, messages, position === 'atEnd');

  // Sending brings the owner back to the end, from however far up they were.
  const unsentBefore = useRef(unsent.length);
  useEffect(() => {
    if (unsent.length > unsentBefore.current) list.current?.scrollToEnd({ animated: false });
    unsentBefore.current = unsent.length;
  }, [unsent.length]);

  // The list's own following goes by estimated heights, and falls short after a long catch-up.
  const stayAtEnd = useEffectEvent(() => {
    if (position === 'atEnd') list.current?.scrollToEnd({ animated: false });
  });
  useEffect(() => stayAtEnd(), [messages.length]);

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
        onStartReached={loadEarlier.press}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent: scroll }) => {
          setPosition(positionOf(scroll));
          setIsNearTop(scroll.contentOffset.y < scroll.layoutMeasurement.height);
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isNearTop && <EarlierStatus history={history} />}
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
  content: { paddingBottom: space.sm },
});
