import { controlSize, darkColors, Icon, radius, Touchable } from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatProgress } from '../format';
import { ProgressRing } from './ProgressRing';

interface CancelTransferButtonProps {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
  onPress: () => void;
}

const RING_INSET = 3;

export function CancelTransferButton({
  direction,
  fraction,
  onPress,
}: CancelTransferButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`attachments.cancel.${direction}`)}
      aria-valuetext={formatProgress(fraction)}
      onPress={onPress}
      style={styles.button}
    >
      <ProgressRing fraction={fraction} size={controlSize.touchTarget - 2 * RING_INSET}>
        <Icon glyph={X} size={18} color="white" />
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: RING_INSET, borderRadius: radius.full, backgroundColor: darkColors.backdrop },
});
