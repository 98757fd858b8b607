import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore } from '../../state/store';
import type { LocalMessage } from '../local-message';
import type { MessageHistory } from './message-history';
import { includesMessageAt, type MessageItem } from './message-items';

interface JumpTarget {
  createdAtMs: number;
  /** The distance from the top of the list to the message's row. */
  margin: number;
}

/** The space above a highlighted message, which shows what preceded it. */
export const HIGHLIGHT_MARGIN = 120;
const JUMP_DURATION_MS = 1000;
/** Scroll offsets are rounded to pixels. */
const END_TOLERANCE = 2;
/** A closing keyboard also lowers the offset, but stays this near the end. */
const MIN_SCROLL_BACK_DISTANCE = 80;

function measureEndOffset(list: FlashListRef<MessageItem>): number {
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentHeight - list.getWindowSize().height;
}

function findRowIndex(list: FlashListRef<MessageItem>, createdAtMs: number): number {
  return list.props.data?.findIndex(item => includesMessageAt(item, createdAtMs)) ?? -1;
}

/** Jumps to messages, and keeps a message list at its end until the user scrolls back. */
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
  private jumpTarget: JumpTarget | undefined;
  private jumpTimer: ReturnType<typeof setTimeout> | undefined;

  /** Without `initialTarget`, the list opens at its end. */
  constructor(
    private readonly history: MessageHistory,
    private readonly initialTarget?: JumpTarget,
  ) {}

  readonly handleLoad = (): void => {
    if (this.initialTarget) return this.startJump(this.initialTarget);
    this.setPinned(true);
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
    if (this.jumpTarget) return;
    this.setPinned(distanceToEnd <= END_TOLERANCE || (this.isPinned && !hasLeftEnd));
  };

  readonly handleResize = (): void => {
    const list = this.listRef.current;
    if (!list) return;
    if (this.jumpTarget) return this.scrollToTarget(list, this.jumpTarget);
    if (this.isScrolledBack.getValue()) {
      const fitsScreen = measureEndOffset(list) <= END_TOLERANCE;
      this.setPinned(fitsScreen);
    }
    // Restarting an unfinished animation would fall behind a burst or a streamed reply.
    const animated = this.endOffset - this.offset <= END_TOLERANCE;
    if (this.isPinned) list.scrollToEnd({ animated });
  };

  readonly showLatestMessage = (): void => {
    this.endJump();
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
    const index = list ? findRowIndex(list, createdAtMs) : -1;
    if (!list || index < 0) return this.history.skipToMessage(conversationId, createdAtMs);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const isOnScreen = index > startIndex && index < endIndex;
    if (!isOnScreen) this.startJump({ createdAtMs, margin: HIGHLIGHT_MARGIN });
    this.history.highlightedAtMs.setValue(createdAtMs);
  };

  readonly endJump = (): void => {
    clearTimeout(this.jumpTimer);
    this.jumpTarget = undefined;
  };

  /**
   * Scrolls to `target` now, and on each resize for `JUMP_DURATION_MS`. Just after a scroll,
   * FlashList loses its position when measured rows replace its estimates or an older page loads.
   */
  private startJump(target: JumpTarget): void {
    this.endJump();
    this.jumpTarget = target;
    this.jumpTimer = setTimeout(this.endJump, JUMP_DURATION_MS);
    this.handleResize();
  }

  private scrollToTarget(list: FlashListRef<MessageItem>, target: JumpTarget): void {
    const layout = list.getLayout(findRowIndex(list, target.createdAtMs));
    if (!layout) return this.endJump();
    const offset = Math.max(list.getFirstItemOffset() + layout.y - target.margin, 0);
    const endOffset = Math.max(measureEndOffset(list), 0) + this.keyboardInset;
    this.setPinned(endOffset - offset <= END_TOLERANCE);
    list.scrollToOffset({ offset: Math.min(offset, endOffset), animated: false });
  }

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
