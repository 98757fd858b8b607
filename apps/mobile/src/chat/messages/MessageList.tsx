import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Column, spacing } from '@wardroom/design';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalMessage } from '../local-message';
import { JumpToLatestButton } from './JumpToLatestButton';
import { buildMessageItems, type GroupedMessage, type MessageItem } from './message-items';
import { MessageListRow } from './MessageListRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import type { MessageHistory } from './use-message-history';

export interface UnreadRange {
  firstLocalId: string;
  count: number;
}

interface MessageListProps {
  history: MessageHistory;
  /** A new function re-renders every row, so keep it stable. */
  renderMessage: (item: GroupedMessage) => ReactElement;
  /** Gets a divider, at which the list opens. */
  unreadRange?: UnreadRange;
  /** The list scrolls to its end when this changes to a new value, such as the id of a message just written. */
  scrollToEndKey?: string | number;
  footer?: ReactNode;
}

/** As a fraction of the list's height. Within it, the list follows new messages. */
const NEAR_END_THRESHOLD = 0.25;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END_THRESHOLD,
};

export function MessageList(props: MessageListProps): ReactElement {
  const { messages } = props.history;
  // FlashList takes its initial position from its first data.
  return <Column isFlexible>{messages && <LoadedList {...props} messages={messages} />}</Column>;
}

function LoadedList({
  messages,
  history,
  renderMessage,
  unreadRange,
  scrollToEndKey,
  footer,
}: MessageListProps & { messages: LocalMessage[] }): ReactElement {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const items = useMemo(
    () => buildMessageItems(messages, history.hasOlderMessages),
    [messages, history.hasOlderMessages],
  );
  const newestMs = messages.at(-1)?.createdAtMs ?? 0;
  const [initialNewestMs] = useState(newestMs);
  const [unreadIndex] = useState(() =>
    messages.findIndex(({ localId }) => localId === unreadRange?.firstLocalId),
  );
  /** The newest message's time when the user scrolled away from the end, and null at the end. */
  const [lastSeenMs, setLastSeenMs] = useState<number | null>(null);

  useEffect(() => {
    if (scrollToEndKey) listRef.current?.scrollToEnd({ animated: true });
  }, [scrollToEndKey]);

  function handleScroll({
    contentSize,
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = distanceToEnd <= layoutMeasurement.height * NEAR_END_THRESHOLD;
    setLastSeenMs(current => (isNearEnd ? null : (current ?? newestMs)));
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ message }) => message.localId}
        renderItem={({ item }) => (
          <MessageListRow
            {...item}
            unreadCount={item.message.localId === unreadRange?.firstLocalId ? unreadRange.count : 0}
            isNew={item.message.createdAtMs > initialNewestMs}
            renderMessage={renderMessage}
          />
        )}
        renderScrollComponent={ChatScrollView}
        ListHeaderComponent={<OlderMessagesStatus history={history} />}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={event => handleScroll(event.nativeEvent)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {lastSeenMs !== null && (
        <JumpToLatestButton
          newMessageCount={messages.filter(({ createdAtMs }) => createdAtMs > lastSeenMs).length}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </>
  );
}

/** Lifts the messages with the keyboard, by the same distance as the composer. */
function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
