import { Column } from '@wardroom/design';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import type { LocalMessage } from '../local-message';
import { JumpToLatestButton } from './JumpToLatestButton';
import type { MessageHistory } from './message-history';
import {
  buildMessageItems,
  getSizeClass,
  type GroupedMessage,
  type MessageItem,
} from './message-items';
import { MessageListHeader } from './MessageListHeader';
import { MessageListRow } from './MessageListRow';
import { ScrollController } from './scroll-controller';

export interface UnreadRange {
  firstLocalId: string;
  count: number;
}

export type MessageListHandle = Pick<ScrollController, 'showLatestMessage'>;

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  history: MessageHistory;
  /** Maps the history's messages to those that get a row. */
  selectMessages: (messages: LocalMessage[]) => LocalMessage[];
  /** A new function re-renders every row, so keep it stable. */
  renderMessage: (item: GroupedMessage) => ReactElement;
  /** Gets a divider, at which the list opens. */
  unreadRange?: UnreadRange;
  securityNotice?: string;
  footer?: ReactElement;
}

const CONTENT_POSITION = { startRenderingFromBottom: true };
/** By default the list opens at the top of its last row, which can be taller than the screen. */
const END_OF_LAST_ROW = { viewOffset: 100_000 };

export function MessageList(props: MessageListProps): ReactElement {
  // FlashList takes its initial position from its first data.
  const isLoaded = useStoreSelector(props.history.messageWindow, Boolean);
  return <Column isFlexible>{isLoaded && <LoadedMessageList {...props} />}</Column>;
}

function LoadedMessageList({
  ref,
  history,
  selectMessages,
  renderMessage,
  unreadRange,
  securityNotice,
  footer,
}: MessageListProps): ReactElement {
  const { messages = [], startMs = 0, end } = useStore(history.messageWindow) ?? {};
  const items = buildMessageItems(selectMessages(messages), startMs > 0);
  // A message after this time has arrived since the list opened.
  const [openedAtMs] = useState(end ? Date.now() : (items.at(-1)?.message.createdAtMs ?? 0));
  const [unreadIndex] = useState(() =>
    items.findIndex(({ message }) => message.localId === unreadRange?.firstLocalId),
  );
  const opensAtEnd = unreadIndex < 0;
  const [controller] = useState(() => new ScrollController(history, opensAtEnd));
  const header = useMemo(
    () => <MessageListHeader history={history} securityNotice={securityNotice} />,
    [history, securityNotice],
  );
  useImperativeHandle(ref, () => controller, [controller]);

  const renderItem = useCallback(
    ({ item }: { item: MessageItem }) => (
      <MessageListRow
        {...item}
        unreadCount={item.message.localId === unreadRange?.firstLocalId ? unreadRange.count : 0}
        isNew={item.message.createdAtMs > openedAtMs}
        renderMessage={renderMessage}
      />
    ),
    [unreadRange, openedAtMs, renderMessage],
  );

  return (
    <>
      <VirtualList
        ref={controller.listRef}
        data={items}
        keyExtractor={({ message }) => message.localId}
        // FlashList estimates a row's height from its type, and remounts a row whose type changes.
        getItemType={({ message }) =>
          message.createdAtMs > openedAtMs ? 'new' : getSizeClass(message)
        }
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        overrideProps={controller.scrollViewProps}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialScrollIndex={opensAtEnd ? undefined : unreadIndex}
        initialScrollIndexParams={opensAtEnd ? END_OF_LAST_ROW : undefined}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={history.loadNewerMessages}
        onEndReachedThreshold={2}
        onLoad={controller.handleLoad}
        onScroll={controller.handleScroll}
        onLayout={controller.handleResize}
        onContentSizeChange={controller.handleResize}
        keyboardDismissMode="interactive"
      />
      <JumpToLatestButton controller={controller} />
    </>
  );
}

/** Lifts the messages with the keyboard, by the same distance as the composer. */
function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}
