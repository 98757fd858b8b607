import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageItem } from './message-items';

/** As a fraction of the list's height. Within it, the list follows new messages. */
export const NEAR_END_THRESHOLD = 0.25;

interface ScrollPosition {
  isNearEnd: boolean;
  /** The messages after the newest one that has been on screen. */
  unseenCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useScrollPosition(
  listRef: RefObject<FlashListRef<MessageItem> | null>,
  items: MessageItem[],
): ScrollPosition {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [newestSeenMs, setNewestSeenMs] = useState(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearEnd(distanceToEnd <= layoutMeasurement.height * NEAR_END_THRESHOLD);
    const lastVisibleItem = items[listRef.current?.computeVisibleIndices().endIndex ?? -1];
    setNewestSeenMs(Math.max(newestSeenMs, lastVisibleItem?.message.createdAtMs ?? 0));
  }

  const unseenCount = items.filter(({ message }) => message.createdAtMs > newestSeenMs).length;
  return { isNearEnd, unseenCount, handleScroll };
}
