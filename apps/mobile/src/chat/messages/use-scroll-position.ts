import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageItem } from './message-items';

/** As a fraction of the list's height. Within it, the list follows new messages. */
export const NEAR_END_THRESHOLD = 0.25;
/** Scroll offsets are rounded to pixels. */
const END_TOLERANCE = 2;

interface ScrollPosition {
  isNearEnd: boolean;
  /** The messages after the newest one that has been on screen. */
  unseenCount: number;
  /** Pins a list that opens at its end, because one that fits the screen emits no scroll event. */
  handleLoad: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /**
   * Returns to the end unless the user has scrolled away from it. FlashList alone stops short when
   * the composer grows, or when a message arrives during its scroll animation.
   */
  handleResize: () => void;
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<MessageItem> | null>,
  items: MessageItem[],
  opensAtEnd: boolean,
): ScrollPosition {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [newestSeenMs, setNewestSeenMs] = useState(0);
  const isPinnedToEnd = useRef(false);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (Math.abs(distanceToEnd) <= END_TOLERANCE) isPinnedToEnd.current = true;
    else if (contentOffset.y < previousOffset.current) isPinnedToEnd.current = false;
    previousOffset.current = contentOffset.y;

    setIsNearEnd(
      isPinnedToEnd.current || distanceToEnd <= layoutMeasurement.height * NEAR_END_THRESHOLD,
    );
    const lastVisibleItem = items[listRef.current?.computeVisibleIndices().endIndex ?? -1];
    setNewestSeenMs(Math.max(newestSeenMs, lastVisibleItem?.message.createdAtMs ?? 0));
  }

  function handleResize(): void {
    if (isPinnedToEnd.current) listRef.current?.scrollToEnd({ animated: true });
  }

  function handleLoad(): void {
    const list = listRef.current;
    if (!list) return;
    const fitsScreen = list.getChildContainerDimensions().height <= list.getWindowSize().height;
    isPinnedToEnd.current ||= opensAtEnd || fitsScreen;
    handleResize();
  }

  const unseenCount = items.filter(({ message }) => message.createdAtMs > newestSeenMs).length;
  return { isNearEnd, unseenCount, handleLoad, handleScroll, handleResize };
}
