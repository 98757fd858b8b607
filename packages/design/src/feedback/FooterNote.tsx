import type { ReactElement } from 'react';
import { Text } from '../content/Text';
import { useIosAnnouncement } from '../content/use-ios-announcement';
import { MAX_COMPACT_FONT_SCALE } from '../theme/tokens';

interface FooterNoteProps {
  /** Why the action is unavailable. */
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The line above the action in a `ScreenFooter`. */
export function FooterNote({ hint, error }: FooterNoteProps): ReactElement | null {
  useIosAnnouncement(error);
  if (!hint && !error) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="caption"
      color={error ? 'danger' : 'muted'}
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {error ?? hint}
    </Text>
  );
}
