import { MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { formatMoney } from './format';

interface HeadlineAmountProps {
  amount: string;
  currency: string;
}

/** The longest text that fits a 320-point screen at the display size. */
const DISPLAY_MAX_LENGTH = 11;

export function HeadlineAmount({ amount, currency }: HeadlineAmountProps): ReactElement {
  const text = formatMoney(amount, currency);
  const variant = text.length > DISPLAY_MAX_LENGTH ? 'title' : 'display';
  return (
    <Text
      variant={variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  );
}
