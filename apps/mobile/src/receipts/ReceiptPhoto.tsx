import { useNavigation } from '@react-navigation/native';
import { IMAGE_MIME } from '@wardroom/contracts/attachments';
import type { Receipt } from '@wardroom/contracts/receipts';
import {
  createThemedStyles,
  Icon,
  radius,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '@wardroom/design';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useAttachmentUri } from '../attachments/use-attachment-uri';
import { getListDate } from './dates';

interface ReceiptPhotoProps {
  receipt: Receipt;
  size: 'small' | 'large';
}

/** Opens the full-screen viewer when pressed. */
export function ReceiptPhoto({ receipt, size }: ReceiptPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  // Both sizes show the original, because that is the variant that is kept for offline use.
  const { uri, status } = useAttachmentUri(receipt.imageId);
  const isUnavailable = status === 'offline' || status === 'failed';

  function openViewer(): void {
    navigation.navigate('MediaViewer', {
      attachmentId: receipt.imageId,
      name: `receipt-${getListDate(receipt)}.jpg`,
      mime: IMAGE_MIME,
    });
  }

  return (
    <Touchable
      aria-label={t('receipts.photo.open')}
      onPress={openViewer}
      style={[styles.frame, styles[size]]}
    >
      {status === 'loading' && <Spinner />}
      {status === 'ready' && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {status === 'ready' && size === 'large' && (
        <View style={styles.expandBadge}>
          <Icon glyph={Maximize2} size={16} color="white" />
        </View>
      )}
      {isUnavailable && <Icon glyph={ImageOff} color="muted" />}
      {isUnavailable && size === 'large' && (
        <Text variant="caption" color="muted" align="center">
          {t(`receipts.photo.${status}`)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  small: { width: 44, height: 54, borderRadius: spacing.sm },
  large: { height: 200, borderRadius: radius.card },
  expandBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
}));
