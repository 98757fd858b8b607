import { Column, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { AttachmentReference } from '../attachment-paths';
import { ProgressRing } from '../content/ProgressRing';
import { formatProgress } from '../format';
import { useAttachmentUri, useDownloadProgress } from '../use-attachment-uri';

interface DownloadProgressProps {
  attachment: AttachmentReference;
}

/** Shows the thumbnail, which is usually cached, while the original downloads. */
export function DownloadProgress({ attachment }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { uri } = useAttachmentUri(attachment, 'thumbnail');
  const fraction = useDownloadProgress(attachment);
  const percentText = formatProgress(fraction);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('attachments.downloading')}
      aria-valuetext={percentText}
      align="center"
      justify="center"
      isFlexible
    >
      {uri !== undefined && (
        <Image source={{ uri }} resizeMode="contain" style={styles.thumbnail} />
      )}
      <ProgressRing fraction={fraction} size={64}>
        <Text variant="caption" weight="semibold" color="white" isTabular allowFontScaling={false}>
          {percentText}
        </Text>
      </ProgressRing>
    </Column>
  );
}

const styles = StyleSheet.create({ thumbnail: { ...StyleSheet.absoluteFill, opacity: 0.4 } });
