import { GIF_MIME, type Attachment } from '@wardroom/contracts/attachments';
import {
  createThemedStyles,
  darkColors,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  radius,
  spacing,
  Text,
  Touchable,
  type TouchableProps,
} from '@wardroom/design';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { LocalAttachment } from '../../database/stored-attachment';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { useAttachmentUri } from '../use-attachment-uri';

interface MediaTileProps extends Pick<TouchableProps, 'style'> {
  attachment: Attachment | LocalAttachment;
  /** Explains in words why the picture is missing, for which a small tile has no room. */
  isLarge?: boolean;
  /** Hides a video's play icon, where the caller draws something else. */
  isCovered?: boolean;
  /** Names `onLongPress` for screen readers, when it does not open the message's menu. */
  longPressLabel?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A larger GIF is downloaded, and plays, only in the viewer. */
const AUTOPLAY_MAX_BYTES = 10_000_000;

/** The thumbnail of a photo or a video, cropped to the size in `style`. */
export function MediaTile({
  attachment,
  isLarge,
  isCovered,
  longPressLabel,
  onPress,
  onLongPress,
  style,
}: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, mime, sizeBytes, hasThumbnail } = attachment;
  const thumbnail = useAttachmentUri(hasThumbnail ? attachment : null, 'thumbnail');
  const isAnimated = mime === GIF_MIME && sizeBytes <= AUTOPLAY_MAX_BYTES;
  const uri = useAttachmentUri(isAnimated ? attachment : null).uri ?? thumbnail.uri;
  const { status } = thumbnail;
  const hasNotice = status === 'failed' || status === 'offline';

  function handlePress(): void {
    if (status === 'failed') thumbnail.retryDownload();
    onPress();
  }

  return (
    <Touchable
      aria-label={t(kind === 'video' ? 'attachments.playVideo' : 'attachments.openPhoto')}
      onPress={handlePress}
      onLongPress={onLongPress}
      {...getLongPressActionProps(longPressLabel ?? t('chat.actions.open'), onLongPress)}
      style={[styles.tile, style]}
    >
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {hasNotice && (
        <Icon glyph={status === 'offline' ? WifiOff : ImageOff} size={24} color="muted" />
      )}
      {hasNotice && isLarge && (
        <Text
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.notice}
        >
          {t(`attachments.thumbnail.${status}`)}
        </Text>
      )}
      {kind === 'video' && !hasNotice && !isCovered && (
        <View aria-hidden style={styles.playIcon}>
          <Play size={22} color={darkColors.white} fill={darkColors.white} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  playIcon: { padding: 14, borderRadius: radius.full, backgroundColor: darkColors.backdrop },
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
