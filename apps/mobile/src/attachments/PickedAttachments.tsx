import {
  Column,
  createThemedStyles,
  darkColors,
  Icon,
  IconTile,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import type { LocalAttachment } from '../database/stored-attachment';
import { getDocumentIcon } from './content/document-icon';
import { formatDocumentDetails, formatVideoDuration, getAttachmentLabel } from './format';
import { useAttachmentUri } from './use-attachment-uri';

interface PickedAttachmentsProps {
  attachments: LocalAttachment[];
  onRemove: (attachment: LocalAttachment) => void;
}

const TILE_SIZE = 72;
const REMOVE_HIT_SLOP = {
  top: spacing.xs,
  right: spacing.xs,
  bottom: spacing.lg,
  left: spacing.lg,
};
const MAX_FONT_SCALE = 1.2;

function Preview({ attachment }: { attachment: LocalAttachment }): ReactElement {
  const styles = useStyles();
  const { name, sizeBytes, durationSec, hasThumbnail } = attachment;
  const { uri } = useAttachmentUri(hasThumbnail ? attachment : null, 'thumbnail');
  const label = getAttachmentLabel(attachment);
  if (hasThumbnail) {
    return (
      <View accessible role="img" aria-label={label} style={styles.thumbnail}>
        {uri !== undefined && <Image source={{ uri }} style={styles.thumbnail} />}
        {durationSec !== null && (
          <Text variant="micro" color="white" allowFontScaling={false} style={styles.duration}>
            {formatVideoDuration(durationSec)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Row gap="sm" style={styles.document}>
      <IconTile icon={getDocumentIcon(name)} />
      <Column isFlexible>
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
        <Text variant="micro" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDocumentDetails(name, sizeBytes)}
        </Text>
      </Column>
    </Row>
  );
}

/** The files that wait in a composer. */
export function PickedAttachments({ attachments, onRemove }: PickedAttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<ScrollView>(null);
  const previousWidth = useRef(Infinity);

  function revealAddedFiles(width: number): void {
    if (width > previousWidth.current) listRef.current?.scrollToEnd();
    previousWidth.current = width;
  }

  return (
    <ScrollView
      ref={listRef}
      onContentSizeChange={revealAddedFiles}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {attachments.map(attachment => (
        <View key={attachment.localId} style={styles.tile}>
          <Preview attachment={attachment} />
          <Touchable
            aria-label={t('attachments.remove')}
            hitSlop={REMOVE_HIT_SLOP}
            onPress={() => onRemove(attachment)}
            style={styles.removeButton}
          >
            <Icon glyph={X} size={14} color="white" />
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm, paddingVertical: spacing.xs },
  tile: { overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.surfaceRaised },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE },
  document: { width: 264, height: TILE_SIZE, paddingLeft: spacing.md, paddingRight: spacing.xxl },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: darkColors.backdrop,
  },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 5,
    borderRadius: radius.full,
    backgroundColor: darkColors.backdrop,
  },
}));
