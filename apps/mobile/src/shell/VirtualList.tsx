import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** By default FlashList anchors the first visible row, which hides the rows inserted above it. */
const CONTENT_POSITION = { disabled: true };

/** The app's FlashList, for every list that can be long. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...props}
      CellRendererComponent={VirtualListCell}
    />
  );
}

/**
 * FlashList throws when a cell's layout event arrives after the list has shrunk below its index
 * (Shopify/flash-list#2291). This cell reports with its current index, and not once it has unmounted.
 */
function VirtualListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
