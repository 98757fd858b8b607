import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Column } from '@wardroom/design';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalMessage } from '../local-message';
import { JumpToLatestButton } from './JumpToLatestButton';
import {
  buildMessageItems,
  getSizeClass,
  type GroupedMessage,
  type MessageItem,
} from './message-items';
import { MessageListRow } from './MessageListRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import type { MessageHistory } from './use-message-history';
import { NEAR_END_THRESHOLD, useScrollPosition } from './use-scroll-position';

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
}

const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END_THRESHOLD,
};
/** By default the list opens at the top of its last row, which can be taller than the screen. */
const END_OF_LAST_ROW = { viewOffset: 100_000 };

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
}: MessageListProps & { messages: LocalMessage[] }): ReactElement {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const items = useMemo(
    () => buildMessageItems(messages, history.hasOlderMessages),
    [messages, history.hasOlderMessages],
  );
  const [initialNewestMs] = useState(messages.at(-1)?.createdAtMs ?? 0);
  const isNew = (message: LocalMessage): boolean => message.createdAtMs > initialNewestMs;
  const [unreadIndex] = useState(() =>
    messages.findIndex(({ localId }) => localId === unreadRange?.firstLocalId),
  );
  const opensAtEnd = unreadIndex < 0;
  const { isNearEnd, unseenCount, handleLoad, handleScroll, handleResize } = useScrollPosition(
    listRef,
    items,
    opensAtEnd,
  );

  useEffect(() => {
    if (scrollToEndKey) listRef.current?.scrollToEnd({ animated: true });
  }, [scrollToEndKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ message }) => message.localId}
        // FlashList estimates a row's height from its type, and remounts a row whose type changes.
        getItemType={({ message }) => (isNew(message) ? 'new' : getSizeClass(message))}
        renderItem={({ item }) => (
          <MessageListRow
            {...item}
            unreadCount={item.message.localId === unreadRange?.firstLocalId ? unreadRange.count : 0}
            isNew={isNew(item.message)}
            renderMessage={renderMessage}
          />
        )}
        renderScrollComponent={ChatScrollView}
        ListHeaderComponent={<OlderMessagesStatus history={history} />}
        initialScrollIndex={opensAtEnd ? undefined : unreadIndex}
        initialScrollIndexParams={opensAtEnd ? END_OF_LAST_ROW : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onLayout={handleResize}
        onContentSizeChange={handleResize}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isNearEnd && (
        <JumpToLatestButton
          newMessageCount={unseenCount}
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
