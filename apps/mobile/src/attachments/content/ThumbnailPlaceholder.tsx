import { Column, Icon, MAX_COMPACT_FONT_SCALE, Skeleton, spacing, Text } from '@wardroom/design';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface ThumbnailPlaceholderProps {
  status: 'loading' | 'offline' | 'failed';
  height: number;
}

export function ThumbnailPlaceholder({ status, height }: ThumbnailPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') return <Skeleton height={height} borderRadius={0} />;
  return (
    <Column gap="sm" align="center" justify="center" isFlexible style={styles.notice}>
      <Icon glyph={status === 'offline' ? WifiOff : ImageOff} size={24} color="muted" />
      <Text
        variant="caption"
        color="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t(`attachments.thumbnail.${status}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md } });
