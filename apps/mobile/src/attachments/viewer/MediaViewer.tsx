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
  /** One per item, or undefined while they load. When `currentKey` leaves it, it shows as deleted. */
  keys: string[] | undefined;
  currentKey: string;
  /** Called for `currentKey` and its neighbours. Returns undefined while the item loads. */
  getItem: (key: string) => Item | undefined;
  getHeading: (item: Item) => ViewerHeading;
  onCurrentKeyChange: (key: string) => void;
  onOpenDeleteMenu?: (item: Item) => void;
}

function VideoPoster({ item }: { item: ViewerItem }): ReactElement | null {
  const { uri } = useAttachmentUri(item, 'thumbnail');
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
  ) : null;
}

/** A full screen of photos and videos to swipe through. */
export function MediaViewer<Item extends ViewerItem>({
  keys: loadedKeys,
  currentKey,
  getItem,
  getHeading,
  onCurrentKeyChange,
  onOpenDeleteMenu,
}: MediaViewerProps<Item>): ReactElement {
  const navigation = useNavigation();
  const [anchorKey, setAnchorKey] = useState(currentKey);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const keys = loadedKeys ?? [];
  const index = keys.indexOf(currentKey);
  const currentItem = index === -1 ? undefined : getItem(currentKey);
  const { status } = useAttachmentUri(currentItem ?? null);
  const { openAttachment } = useOpenAttachment('shareFile');
  // Only a tap on a photo brings the bars back, so they show over everything else.
  const hasBars = !areBarsHidden || currentItem?.kind !== 'image' || status !== 'ready';
  // Positions count from the first item shown, so that new or older items do not move the pages.
  const anchorIndex = keys.indexOf(anchorKey);
  if (anchorIndex === -1 && index !== -1) setAnchorKey(currentKey);
  const closeViewer = (): void => navigation.goBack();
  const showNeighbor = (step: number): void => onCurrentKeyChange(keys[index + step] ?? currentKey);

  function renderItem(key: string): ReactElement | null {
    const item = getItem(key);
    if (!item) return null;
    if (item.kind === 'video' && key !== currentKey) return <VideoPoster item={item} />;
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
      {loadedKeys && index === -1 && <ViewerNotice reason="missing" />}
      {currentItem && (
        <Pager
          key={anchorKey}
          pages={keys.slice(Math.max(index - 1, 0), index + 2).map(key => ({
            key,
            position: keys.indexOf(key) - anchorIndex,
            content: renderItem(key),
          }))}
          currentPosition={index - anchorIndex}
          isEnabled={!isZoomed && keys.length > 1}
          onSwipe={showNeighbor}
        />
      )}
      {currentItem && hasBars && !isZoomed && keys.length > 1 && (
        <ViewerFooter index={index} itemCount={keys.length} onStep={showNeighbor} />
      )}
      {currentItem && hasBars && !isZoomed && onOpenDeleteMenu && (
        <ViewerDeleteButton onPress={() => onOpenDeleteMenu(currentItem)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.black },
});
