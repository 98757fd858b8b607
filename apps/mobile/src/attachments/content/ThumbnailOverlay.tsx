import { darkColors, radius, spacing, Text } from '@wardroom/design';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelTransferButton } from './CancelTransferButton';
import type { AttachmentContentProps } from './content-props';

interface ThumbnailOverlayProps extends Partial<
  Pick<AttachmentContentProps, 'messageStatus' | 'uploadProgress' | 'onCancelUpload'>
> {
  badgeText?: string;
  hasPlayIcon?: boolean;
}

/** White on a dark scrim in both themes, because it overlays an image. */
export function ThumbnailOverlay({
  badgeText,
  hasPlayIcon,
  messageStatus,
  uploadProgress,
  onCancelUpload,
}: ThumbnailOverlayProps): ReactElement {
  return (
    <View style={styles.overlay}>
      {badgeText !== undefined && (
        <View style={[styles.scrim, styles.badge, styles.topLeft]}>
          <Text variant="micro" color="white" isTabular maxFontSizeMultiplier={1.3}>
            {badgeText}
          </Text>
        </View>
      )}
      {messageStatus && (
        <View style={[styles.scrim, styles.badge, styles.bottomRight]}>{messageStatus}</View>
      )}
      {uploadProgress !== undefined && onCancelUpload && (
        <CancelTransferButton
          direction="upload"
          fraction={uploadProgress}
          onPress={onCancelUpload}
        />
      )}
      {hasPlayIcon && (
        <View aria-hidden style={[styles.scrim, styles.playIcon]}>
          <Play size={22} color={darkColors.white} fill={darkColors.white} />
        </View>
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
  scrim: { borderRadius: radius.full, backgroundColor: darkColors.backdrop, pointerEvents: 'none' },
  badge: { position: 'absolute', paddingHorizontal: spacing.sm, paddingVertical: 3 },
  topLeft: { top: spacing.sm, left: spacing.sm },
  bottomRight: { bottom: spacing.sm, right: spacing.sm },
  playIcon: { padding: 14 },
});
