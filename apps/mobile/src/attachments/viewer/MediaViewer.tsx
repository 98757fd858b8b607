import { useNavigation } from '@react-navigation/native';
import { darkColors } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import { useAttachmentUri } from '../use-attachment-uri';
import { useOpenAttachment, type NamedAttachment } from '../use-open-attachment';
import { Pager } from './Pager';
import { ViewerContent } from './ViewerContent';
import { ViewerDeleteButton, ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import { ViewerNotice } from './ViewerNotice';

export type ViewerItem = NamedAttachment & { id: string };

export interface ViewerHeading {
  title: string;
  subtitle: string;
}

interface MediaViewerProps<Item extends ViewerItem> {
  /** Undefined while they load. When the current item leaves the list, it shows as deleted. */
  items: Item[] | undefined;
  initialId: string;
  getHeading: (item: Item) => ViewerHeading;
  onDelete?: (item: Item) => void;
}

function VideoPoster({ item }: { item: ViewerItem }): ReactElement | null {
  const { uri } = useAttachmentUri(item, 'thumbnail');
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
  ) : null;
}

/** A full screen of photos and videos to swipe through. */
export function MediaViewer<Item extends ViewerItem>({
  items: loadedItems,
  initialId,
  getHeading,
  onDelete,
}: MediaViewerProps<Item>): ReactElement {
  const navigation = useNavigation();
  const [currentId, setCurrentId] = useState(initialId);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const items = loadedItems ?? [];
  const index = items.findIndex(item => item.id === currentId);
  const currentItem = items[index];
  const { status } = useAttachmentUri(currentItem ?? null);
  const { openAttachment } = useOpenAttachment('shareFile');
  // Only a tap on a photo brings the bars back, so they show over everything else.
  const hasBars = !areBarsHidden || currentItem?.kind !== 'image' || status !== 'ready';
  // Positions count from the first item shown, so that new or older items do not move the pages.
  const initialIndex = items.findIndex(item => item.id === initialId);
  const closeViewer = (): void => navigation.goBack();
  const showNeighbor = (step: number): void => setCurrentId(items[index + step]?.id ?? currentId);

  function renderItem(item: ViewerItem): ReactElement {
    if (item.kind === 'video' && item !== currentItem) return <VideoPoster item={item} />;
    return (
      <ViewerContent
        attachment={item}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
        onSingleTap={() => setAreBarsHidden(areHidden => !areHidden)}
        onDismiss={closeViewer}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {hasBars && (
        <ViewerHeader
          {...(currentItem && getHeading(currentItem))}
          canShare={status === 'ready'}
          onShare={() => currentItem && openAttachment(currentItem)}
          onClose={closeViewer}
        />
      )}
      {loadedItems && !currentItem && <ViewerNotice reason="missing" />}
      {currentItem && (
        <Pager
          pages={items.slice(Math.max(index - 1, 0), index + 2).map(item => ({
            key: item.id,
            position: items.indexOf(item) - initialIndex,
            content: renderItem(item),
          }))}
          currentPosition={index - initialIndex}
          isEnabled={!isZoomed && items.length > 1}
          onSwipe={showNeighbor}
        />
      )}
      {currentItem && hasBars && !isZoomed && items.length > 1 && (
        <ViewerFooter index={index} itemCount={items.length} onStep={showNeighbor} />
      )}
      {currentItem && hasBars && !isZoomed && onDelete && (
        <ViewerDeleteButton onPress={() => onDelete(currentItem)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.black },
});
