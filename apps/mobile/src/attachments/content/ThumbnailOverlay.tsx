import { darkColors, radius, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelTransferButton } from './CancelTransferButton';
import type { AttachmentContentProps } from './content-props';

interface ThumbnailOverlayProps extends Pick<
  AttachmentContentProps,
  'messageStatus' | 'uploadProgress' | 'onCancelUpload'
> {
  badgeText?: string;
}

/** White on a dark scrim in both themes, because it overlays an image. */
export function ThumbnailOverlay({
  badgeText,
  messageStatus,
  uploadProgress,
  onCancelUpload,
}: ThumbnailOverlayProps): ReactElement {
  return (
    <View style={styles.overlay}>
      {badgeText !== undefined && (
        <View style={[styles.badge, styles.topLeft]}>
          <Text variant="micro" color="white" isTabular maxFontSizeMultiplier={1.3}>
            {badgeText}
          </Text>
        </View>
      )}
      {messageStatus && <View style={[styles.badge, styles.bottomRight]}>{messageStatus}</View>}
      {uploadProgress !== undefined && (
        <CancelTransferButton
          direction="upload"
          fraction={uploadProgress}
          onPress={onCancelUpload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  badge: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: darkColors.backdrop,
    pointerEvents: 'none',
  },
  topLeft: { top: spacing.sm, left: spacing.sm },
  bottomRight: { bottom: spacing.sm, right: spacing.sm },
});
