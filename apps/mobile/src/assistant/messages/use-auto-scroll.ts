import { useFlashListContext } from '@shopify/flash-list';
import { useRef } from 'react';

/** Covers the lines that the row has gained since its previous layout. */
const RESUME_DISTANCE = 64;

/**
 * Returns an `onLayout` handler that keeps the end of the list's growing last row in view. It pauses
 * while the user has scrolled back. FlashList's own animated scroll falls behind a fast reply.
 */
export function useAutoScroll(): () => void {
  const listContext = useFlashListContext();
  const previousOffset = useRef(0);
  const isPaused = useRef(false);

  return () => {
    const list = listContext?.getRef();
    if (!list) return;
    const offset = list.getAbsoluteLastScrollOffset();
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const distanceToEnd = contentHeight - offset - list.getWindowSize().height;
    if (distanceToEnd <= RESUME_DISTANCE) isPaused.current = false;
    else if (offset < previousOffset.current) isPaused.current = true;
    previousOffset.current = offset;
    if (isPaused.current) return;
    // The list has the row's new height by the next frame.
    requestAnimationFrame(() => listContext?.getScrollViewRef()?.scrollToEnd({ animated: false }));
  };
}
