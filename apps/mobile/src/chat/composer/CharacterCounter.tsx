import { MESSAGE_MAX_LENGTH } from '@wardroom/contracts/chat';
import { MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface CharacterCounterProps {
  count: number;
}

const MIN_DISPLAYED_COUNT = MESSAGE_MAX_LENGTH - 200;

export function CharacterCounter({ count }: CharacterCounterProps): ReactElement | null {
  const { t } = useTranslation();
  if (count < MIN_DISPLAYED_COUNT) return null;
  const excessCount = count - MESSAGE_MAX_LENGTH;
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color={excessCount > 0 ? 'danger' : 'muted'}
      align="right"
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {excessCount > 0
        ? t('chat.composer.tooLong', { count: excessCount })
        : t('chat.composer.counter', { count, max: MESSAGE_MAX_LENGTH })}
    </Text>
  );
}
