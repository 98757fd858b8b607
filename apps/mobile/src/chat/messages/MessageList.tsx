import { Column } from '@wardroom/design';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/context';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import type { LocalMessage } from '../local-message';
import { JumpToLatestButton } from './JumpToLatestButton';
import type { MessageHistory } from './message-history';
import {
  buildMessageItems,
  getSizeClass,
  includesMessageAt,
  type GroupedMessage,
  type MessageItem,
} from './message-items';
import { MessageListHeader } from './MessageListHeader';
import { MessageListRow } from './MessageListRow';
import { HIGHLIGHT_MARGIN, ScrollController } from './scroll-controller';

export type MessageListHandle = Pick<ScrollController, 'showLatestMessage' | 'showMessage'>;

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  history: MessageHistory;
  /** Maps the history's messages to those that get a row. */
  selectMessages: (messages: LocalMessage[]) => LocalMessage[];
  /** A new function re-renders every row, so keep it stable. */
  renderMessage: (item: GroupedMessage) => ReactElement;
  /** Drawn above the message that was created at `atMs`. Keep it stable. */
  divider?: { atMs: number; element: ReactElement };
  /** Reports the newest sent message on screen. A new function is called at once. */
  onMessageSeen?: (message: LocalMessage) => void;
  securityNotice?: string;
  footer?: ReactElement;
}

const CONTENT_POSITION = { startRenderingFromBottom: true };
/** By default the list opens at the top of its last row, which can be taller than the screen. */
const END_OF_LAST_ROW = { viewOffset: 100_000 };
const VIEWABILITY = { minimumViewTime: 150, viewAreaCoveragePercentThreshold: 4 };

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
  divider,
  onMessageSeen,
  securityNotice,
  footer,
}: MessageListProps): ReactElement {
  const {
    messages = [],
    startMs = 0,
    endSortKey,
    anchorMs,
  } = useStore(history.messageWindow) ?? {};
  const highlightedAtMs = useStore(history.highlightedAtMs);
  const { serverClock } = useServices();
  const items = buildMessageItems(selectMessages(messages), startMs > 0);
  // A message after this time has arrived since the list opened.
  const [openedAtMs] = useState(
    endSortKey ? serverClock.now() : (items.at(-1)?.message.createdAtMs ?? 0),
  );
  const [anchorIndex] = useState(() =>
    items.findIndex(({ message }) => anchorMs !== undefined && message.createdAtMs >= anchorMs),
  );
  const opensAtEnd = anchorIndex < 0;
  const anchorMargin = highlightedAtMs === null ? 0 : HIGHLIGHT_MARGIN;
  const [controller] = useState(() => {
    const anchor = items[anchorIndex]?.message;
    const target = anchor && { createdAtMs: anchor.createdAtMs, margin: anchorMargin };
    return new ScrollController(history, target);
  });
  const header = useMemo(
    () => <MessageListHeader history={history} securityNotice={securityNotice} />,
    [history, securityNotice],
  );
  useImperativeHandle(ref, () => controller, [controller]);
  useEffect(() => () => controller.endJump(), [controller]);

  // FlashList reports only a change of the visible indices, which a growing album does not cause.
  const lastAlbum = items.at(-1)?.album;
  useEffect(
    () => controller.listRef.current?.recomputeViewableItems(),
    [controller, onMessageSeen, lastAlbum],
  );
  const endHighlight = useCallback(() => history.highlightedAtMs.setValue(null), [history]);

  function reportSeenMessage({ viewableItems }: { viewableItems: { item?: MessageItem }[] }): void {
    const message = viewableItems
      .map(({ item }) => item?.message)
      .filter(seen => seen?.serverId)
      .at(-1);
    if (message) onMessageSeen?.(message);
  }

  const renderItem = useCallback(
    ({ item }: { item: MessageItem }) => (
      <MessageListRow
        {...item}
        divider={includesMessageAt(item, divider?.atMs) ? divider?.element : undefined}
        isHighlighted={includesMessageAt(item, highlightedAtMs)}
        onHighlightEnd={endHighlight}
        isNew={item.message.createdAtMs > openedAtMs}
        renderMessage={renderMessage}
      />
    ),
    [divider, highlightedAtMs, endHighlight, openedAtMs, renderMessage],
  );

  return (
    <>
      <VirtualList
        ref={controller.listRef}
        data={items}
        keyExtractor={({ message, album }) => (album?.[0] ?? message).localId}
        // FlashList estimates a row's height from its type, and remounts a row whose type changes.
        getItemType={({ message }) =>
          message.createdAtMs > openedAtMs ? 'new' : getSizeClass(message)
        }
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        overrideProps={controller.scrollViewProps}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialScrollIndex={opensAtEnd ? undefined : anchorIndex}
        initialScrollIndexParams={opensAtEnd ? END_OF_LAST_ROW : { viewOffset: -anchorMargin }}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={history.loadNewerMessages}
        onEndReachedThreshold={2}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={reportSeenMessage}
        onLoad={controller.handleLoad}
        onScroll={controller.handleScroll}
        onScrollBeginDrag={controller.endJump}
        onLayout={controller.handleResize}
        onContentSizeChange={controller.handleResize}
        keyboardDismissMode="interactive"
      />
      <JumpToLatestButton controller={controller} conversationId={messages[0]?.conversationId} />
    </>
  );
}

/** Lifts the messages with the keyboard, by the same distance as the composer. */
function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}
