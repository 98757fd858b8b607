import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '@wardroom/contracts/receipts';
import {
  Column,
  createThemedStyles,
  darkColors,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  radius,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '@wardroom/design';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAttachmentUri, useImageSize } from '../attachments/use-attachment-uri';

interface PageProps {
  pageId: string;
  placeholderHeight: number;
  onPress: () => void;
}

const SCREEN_HEIGHT_FRACTION = 0.3;

function Page({ pageId, placeholderHeight, onPress }: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, status, retryDownload } = useAttachmentUri(pageId);
  const size = useImageSize(uri);
  const placeholderStyle = [styles.placeholder, { minHeight: placeholderHeight }];

  if (status === 'offline' || status === 'failed') {
    return (
      <Touchable onPress={retryDownload} style={placeholderStyle}>
        <Icon glyph={status === 'offline' ? CloudOff : ImageOff} color="muted" size={28} />
        <Column>
          <Text weight="semibold" align="center">
            {t(`receipts.photo.${status}`)}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t(`receipts.photo.${status}Hint`)}
          </Text>
        </Column>
      </Touchable>
    );
  }
  if (!size) {
    return (
      <View style={placeholderStyle}>
        <Spinner />
      </View>
    );
  }
  return (
    <Touchable aria-label={t('receipts.photo.open')} onPress={onPress}>
      <Image source={{ uri }} style={[styles.page, { aspectRatio: size.width / size.height }]} />
    </Touchable>
  );
}

/** The pages at the screen's width, in a frame that scrolls. A tap opens the full-screen viewer. */
export function ReceiptPages({
  receipt: { id, imageId, pageIds },
}: {
  receipt: Receipt;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  const [pageIndex, setPageIndex] = useState(0);

  function openViewer(pageId = imageId): void {
    navigation.navigate('ReceiptViewer', { receiptId: id, pageId });
  }

  function updatePageIndex({ contentOffset, contentSize }: NativeScrollEvent): void {
    const index = Math.floor(
      ((contentOffset.y + height / 2) / contentSize.height) * pageIds.length,
    );
    setPageIndex(Math.min(Math.max(index, 0), pageIds.length - 1));
  }

  return (
    <View style={[styles.frame, { height }]}>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={event => updatePageIndex(event.nativeEvent)}
        contentContainerStyle={styles.pages}
      >
        {pageIds.map(pageId => (
          <Page
            key={pageId}
            pageId={pageId}
            placeholderHeight={height - 2 * spacing.lg}
            onPress={() => openViewer(pageId)}
          />
        ))}
      </ScrollView>
      {pageIds.length > 1 && (
        <View style={[styles.badge, styles.position]}>
          <Text
            variant="caption"
            weight="semibold"
            color="white"
            isTabular
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('receipts.photo.page', { current: pageIndex + 1, total: pageIds.length })}
          </Text>
        </View>
      )}
      <Touchable
        aria-label={t('receipts.photo.expand')}
        hitSlop={spacing.sm}
        onPress={() => openViewer(pageIds[pageIndex])}
        style={[styles.badge, styles.expandButton]}
      >
        <Icon glyph={Maximize2} size={16} color="white" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  pages: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.xxl },
  page: { width: '100%', borderRadius: spacing.xs },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  badge: {
    position: 'absolute',
    bottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: darkColors.backdrop,
  },
  position: {
    left: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  expandButton: { right: spacing.sm, padding: spacing.sm },
}));
