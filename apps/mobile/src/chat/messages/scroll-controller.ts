import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore } from '../../state/store';
import type { LocalMessage } from '../local-message';
import type { MessageHistory } from './message-history';
import { includesMessageAt, type MessageItem } from './message-items';

/** Scroll offsets are rounded to pixels. */
const END_TOLERANCE = 2;
/** A closing keyboard also lowers the offset, but stays this near the end. */
const MIN_SCROLL_BACK_DISTANCE = 80;

function measureEndOffset(list: FlashListRef<MessageItem>): number {
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentHeight - list.getWindowSize().height;
}

/** Keeps a message list at its end, until the user scrolls back. */
export class ScrollController {
  readonly listRef = createRef<FlashListRef<MessageItem>>();
  /** The opposite of `isPinned`, except that it is false until the list has loaded. */
  readonly isScrolledBack = createStore(false);
  /** Scroll events leave out the keyboard's inset on Android. */
  readonly scrollViewProps = {
    onContentInsetChange: ({ bottom }: { bottom: number }): void => {
      this.keyboardInset = bottom;
    },
  };
  private isPinned = false;
  private offset = 0;
  private endOffset = 0;
  private keyboardInset = 0;

  constructor(
    private readonly history: MessageHistory,
    private readonly opensAtEnd: boolean,
  ) {}

  /** A list that fits the screen emits no scroll event. */
  readonly handleLoad = (): void => {
    const list = this.listRef.current;
    if (!list) return;
    const distanceToEnd = measureEndOffset(list) - list.getAbsoluteLastScrollOffset();
    this.setPinned(this.isPinned || this.opensAtEnd || distanceToEnd <= END_TOLERANCE);
    this.handleResize();
  };

  readonly handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const endOffset = contentSize.height + this.keyboardInset - layoutMeasurement.height;
    const distanceToEnd = endOffset - contentOffset.y;
    // When the end has moved too, the cause is a layout change and not the user.
    const isScrollingBack = contentOffset.y < this.offset && endOffset === this.endOffset;
    const hasLeftEnd = isScrollingBack && distanceToEnd > MIN_SCROLL_BACK_DISTANCE;
    this.offset = contentOffset.y;
    this.endOffset = endOffset;
    this.setPinned(distanceToEnd <= END_TOLERANCE || (this.isPinned && !hasLeftEnd));
  };

  readonly handleResize = (): void => {
    const list = this.listRef.current;
    if (!list) return;
    if (this.isScrolledBack.getValue()) {
      const fitsScreen = measureEndOffset(list) <= END_TOLERANCE;
      this.setPinned(fitsScreen);
    }
    // Restarting an unfinished animation would fall behind a burst or a streamed reply.
    const animated = this.endOffset - this.offset <= END_TOLERANCE;
    if (this.isPinned) list.scrollToEnd({ animated });
  };

  readonly showLatestMessage = (): void => {
    if (this.hasNewerPage()) return this.history.skipToLatest();
    this.setPinned(true);
    this.listRef.current?.scrollToEnd({ animated: true });
  };

  /** Scrolls to a message and highlights it. Rejects when it has to be downloaded and cannot be. */
  readonly showMessage = async ({
    conversationId,
    createdAtMs,
  }: Pick<LocalMessage, 'conversationId' | 'createdAtMs'>): Promise<void> => {
    const list = this.listRef.current;
    const index = list?.props.data?.findIndex(item => includesMessageAt(item, createdAtMs)) ?? -1;
    if (!list || index < 0) return this.history.skipToMessage(conversationId, createdAtMs);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const isOnScreen = index > startIndex && index < endIndex;
    if (!isOnScreen && measureEndOffset(list) > END_TOLERANCE) {
      this.setPinned(false);
      await list.scrollToIndex({ index, viewPosition: 0.3 });
    }
    this.history.highlightedAtMs.setValue(createdAtMs);
  };

  /** The end of the loaded messages is not the end of the conversation while newer ones remain. */
  private setPinned(isPinned: boolean): void {
    this.isPinned = isPinned && !this.hasNewerPage();
    this.history.isAtEnd = this.isPinned;
    this.isScrolledBack.setValue(!this.isPinned);
  }

  private hasNewerPage(): boolean {
    return this.history.messageWindow.getValue()?.endSortKey !== undefined;
  }
}
