import { Column, Text } from '@wardroom/design';
import type { ReactElement } from 'react';

interface ScreenIntroProps {
  title: string;
  message: string;
}

/** The large heading of the screens that come before the tabs. */
export function ScreenIntro({ title, message }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text variant="message" color="muted">
        {message}
      </Text>
    </Column>
  );
}
