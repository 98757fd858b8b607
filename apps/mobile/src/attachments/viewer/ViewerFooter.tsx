import {
  darkColors,
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ViewerFooterProps {
  index: number;
  itemCount: number;
  onStep: (step: number) => void;
}

/** The position, and buttons for those who cannot swipe. */
export function ViewerFooter({ index, itemCount, onStep }: ViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <Row style={[styles.footer, { bottom }]}>
      <IconButton
        icon={ChevronLeft}
        color="white"
        label={t('attachments.viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        variant="caption"
        weight="semibold"
        color="white"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('attachments.viewer.position', { position: index + 1, total: itemCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        color="white"
        label={t('attachments.viewer.next')}
        isDisabled={index === itemCount - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export function ViewerDeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom, right } = useSafeAreaInsets();
  return (
    <Row style={[styles.footer, { bottom: bottom + spacing.sm, right: right + spacing.md }]}>
      <IconButton
        icon={Trash}
        color="white"
        label={t('attachments.viewer.delete')}
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: darkColors.surfaceRaised,
  },
});
