import { Column, MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';

interface ScreenIntroProps {
  title: string;
  message: string;
}

/** The large heading of the screens that come before the tabs. */
export function ScreenIntro({ title, message }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="message" color="muted">
        {message}
      </Text>
    </Column>
  );
}
