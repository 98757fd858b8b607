import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore } from '../../state/store';
import type { MessageHistory } from './message-history';
import type { MessageItem } from './message-items';

/** Scroll offsets are rounded to pixels. */
const END_TOLERANCE = 2;
/** A closing keyboard or a shrinking row also lowers the offset, but stays this near the end. */
const MIN_SCROLL_BACK_DISTANCE = 80;

/** Keeps a message list at its end, until the user scrolls back. */
export class ScrollController {
  readonly listRef = createRef<FlashListRef<MessageItem>>();
  /** The messages after the newest one that has been on screen. Null while the list is pinned. */
  readonly unseenCount = createStore<number | null>(null);
  /** Scroll events leave out the keyboard's inset on Android. */
  readonly scrollViewProps = {
    onContentInsetChange: ({ bottom }: { bottom: number }): void => {
      this.keyboardInset = bottom;
    },
  };
  private isPinned = false;
  private offset = 0;
  private distanceToEnd = 0;
  private keyboardInset = 0;
  private newestSeenMs = 0;

  constructor(
    private readonly history: MessageHistory,
    private readonly opensAtEnd: boolean,
  ) {}

  /** A list that fits the screen emits no scroll event. */
  readonly handleLoad = (): void => {
    const list = this.listRef.current;
    if (!list) return;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const offset = list.getAbsoluteLastScrollOffset();
    const distanceToEnd = contentHeight - offset - list.getWindowSize().height;
    this.updatePosition(this.offset, this.opensAtEnd ? 0 : distanceToEnd);
    this.handleResize();
  };

  readonly handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const endOffset = contentSize.height + this.keyboardInset - layoutMeasurement.height;
    this.updatePosition(contentOffset.y, endOffset - contentOffset.y);
  };

  readonly handleResize = (): void => {
    // Restarting an unfinished animation would fall behind a burst or a streamed reply.
    const animated = this.distanceToEnd <= END_TOLERANCE;
    if (this.isPinned) this.listRef.current?.scrollToEnd({ animated });
    else if (this.unseenCount.getValue() !== null) this.updateUnseenCount();
  };

  readonly showLatestMessage = (): void => {
    if (this.countUnloadedMessages() > 0) return this.history.skipToLatest();
    this.isPinned = true;
    this.updateUnseenCount();
    this.listRef.current?.scrollToEnd({ animated: true });
  };

  private updatePosition(offset: number, distanceToEnd: number): void {
    const isScrollingBack = offset < this.offset && distanceToEnd > MIN_SCROLL_BACK_DISTANCE;
    if (distanceToEnd <= END_TOLERANCE) this.isPinned = this.countUnloadedMessages() === 0;
    else if (isScrollingBack) this.isPinned = false;
    this.offset = offset;
    this.distanceToEnd = distanceToEnd;
    this.updateUnseenCount();
  }

  private updateUnseenCount(): void {
    const list = this.listRef.current;
    const items = list?.props.data ?? [];
    const lastVisibleItem = items[list?.computeVisibleIndices().endIndex ?? -1];
    this.newestSeenMs = Math.max(this.newestSeenMs, lastVisibleItem?.message.createdAtMs ?? 0);
    const unseenItems = items.filter(({ message }) => message.createdAtMs > this.newestSeenMs);
    const count = unseenItems.length + this.countUnloadedMessages();
    this.unseenCount.setValue(this.isPinned ? null : count);
  }

  private countUnloadedMessages(): number {
    return this.history.messageWindow.getValue()?.end?.remainingCount ?? 0;
  }
}
