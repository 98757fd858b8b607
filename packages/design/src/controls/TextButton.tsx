import type { ReactElement } from 'react';
import { Text } from '../content/Text';
import type { Tone } from '../theme/colors';
import { controlSize, typography } from '../theme/tokens';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

const HIT_SLOP = (controlSize.touchTarget - typography.caption.lineHeight) / 2;

export function TextButton({
  label,
  onPress,
  tone = 'accent',
  isDisabled,
  accessibilityLabel,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      aria-label={accessibilityLabel}
    >
      <Text variant="caption" weight="semibold" align="center" color={isDisabled ? 'muted' : tone}>
        {label}
      </Text>
    </Touchable>
  );
}
