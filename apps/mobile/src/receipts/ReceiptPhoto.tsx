import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '@wardroom/contracts/receipts';
import { createThemedStyles, Icon, radius, spacing, Spinner, Touchable } from '@wardroom/design';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useAttachmentUri } from '../attachments/use-attachment-uri';
import { PhotoNotice } from './PhotoNotice';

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
  const { uri, status, retry } = useAttachmentUri(receipt.imageId);
  const isLarge = size === 'large';

  function openViewer(): void {
    navigation.navigate('ReceiptViewer', { receiptId: receipt.id, pageId: receipt.imageId });
  }

  const frameStyle = [styles.frame, styles[size]];
  if (status === 'offline' || status === 'failed') {
    return <PhotoNotice status={status} hasText={isLarge} onRetry={retry} style={frameStyle} />;
  }
  return (
    <Touchable aria-label={t('receipts.photo.open')} onPress={openViewer} style={frameStyle}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isLarge ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Spinner />
      )}
      {isLarge && (
        <View style={styles.expandBadge}>
          <Icon glyph={Maximize2} size={16} />
        </View>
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
  large: { minHeight: 220, padding: spacing.lg, borderRadius: radius.card },
  expandBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
