import {
  Column,
  darkColors,
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  motionDurationMs,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewerHeaderProps {
  title?: string;
  subtitle?: string;
  canShare: boolean;
  onShare: () => void;
  onClose: () => void;
}

export const VIEWER_BAR_HEIGHT = 64;

/** Overlays the image. */
export function ViewerHeader({
  title,
  subtitle,
  canShare,
  onShare,
  onClose,
}: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(motionDurationMs.fast)}
      exiting={FadeOut.duration(motionDurationMs.fast)}
      style={[styles.scrim, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Row gap="sm" style={styles.bar}>
        <IconButton icon={X} color="white" label={t('common.close')} onPress={onClose} />
        <Column isFlexible>
          <Text
            role="heading"
            variant="heading"
            color="white"
            align="center"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color="white"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </Column>
        <IconButton
          icon={Share}
          color="white"
          label={t('attachments.viewer.share')}
          isDisabled={!canShare}
          onPress={onShare}
        />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: darkColors.backdrop,
  },
  bar: { height: VIEWER_BAR_HEIGHT, paddingHorizontal: spacing.xs },
});
