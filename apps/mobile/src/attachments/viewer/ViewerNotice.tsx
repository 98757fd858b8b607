import { Button, Column, darkColors, Icon, radius, spacing, Text } from '@wardroom/design';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ViewerNoticeProps {
  reason: keyof typeof ICONS;
  onRetry?: () => void;
}

const ICONS = { offline: WifiOff, failed: TriangleAlert, missing: ImageOff, unplayable: VideoOff };

/** The viewer is black in both themes, so the themed `EmptyState` does not fit it. */
export function ViewerNotice({ reason, onRetry }: ViewerNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg" align="center" justify="center" isFlexible style={styles.notice}>
      <View style={styles.iconCircle}>
        <Icon glyph={ICONS[reason]} size={32} color="white" />
      </View>
      <Column gap="sm" aria-live="polite">
        <Text variant="title" color="white" align="center">
          {t(`attachments.viewer.${reason}.title`)}
        </Text>
        <Text align="center" style={styles.message}>
          {t(`attachments.viewer.${reason}.message`)}
        </Text>
      </Column>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} style={styles.retryButton} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.xl },
  iconCircle: {
    padding: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: darkColors.surfaceRaised,
  },
  message: { color: darkColors.muted },
  retryButton: { minWidth: 160 },
});
