import type { PublicProfile } from '@wardroom/contracts/common';
import { Column, MAX_COMPACT_FONT_SCALE, Row, Text, useIsLargeText } from '@wardroom/design';
import type { ReactElement } from 'react';
import { UserAvatar } from '../../attachments/UserAvatar';

interface PersonHeadingProps {
  profile: PublicProfile;
  subtitle?: string;
}

/** Compact with large text, so that the sheet's content stays in view. */
export function PersonHeading({ profile, subtitle }: PersonHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <UserAvatar profile={profile} size={56} />}
      <Column isFlexible>
        <Text role="heading" variant="title">
          {profile.displayName}
        </Text>
        {Boolean(subtitle) && (
          <Text color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
    </Row>
  );
}
