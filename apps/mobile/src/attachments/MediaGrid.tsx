import { darkColors, radius, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAttachmentDirectory } from './attachment-paths';
import type { AttachmentContentProps } from './content/content-props';
import { MediaTile } from './content/MediaTile';
import { ThumbnailOverlay } from './content/ThumbnailOverlay';

interface MediaGridProps extends Omit<AttachmentContentProps, 'attachment' | 'isOutgoing'> {
  attachments: AttachmentContentProps['attachment'][];
}

const MAX_TILE_COUNT = 4;
const TILE_HEIGHT = 104;

/** An album's photos and videos in two columns. The last tile counts those that do not fit. */
export function MediaGrid({
  attachments,
  onOpenMedia,
  onLongPress,
  ...overlayProps
}: MediaGridProps): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = attachments.length - MAX_TILE_COUNT;
  return (
    <View style={styles.grid}>
      {attachments.slice(0, MAX_TILE_COUNT).map((attachment, index) => {
        const hasCount = hiddenCount > 0 && index === MAX_TILE_COUNT - 1;
        return (
          <View key={getAttachmentDirectory(attachment)} style={styles.cell}>
            <MediaTile
              attachment={attachment}
              isCovered={hasCount || overlayProps.uploadProgress !== undefined}
              onPress={'id' in attachment ? () => onOpenMedia(attachment.id) : onLongPress}
              onLongPress={onLongPress}
              style={StyleSheet.absoluteFill}
            />
            {hasCount && (
              <View style={styles.count}>
                <Text variant="title" color="white">
                  {t('attachments.moreCount', { value: hiddenCount + 1 })}
                </Text>
              </View>
            )}
          </View>
        );
      })}
      <ThumbnailOverlay {...overlayProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  // Two cells fit in a row, and a single one fills it.
  cell: { flexGrow: 1, flexBasis: '40%', height: TILE_HEIGHT },
  count: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.backdrop,
    pointerEvents: 'none',
  },
});
