import type { PublicProfile } from '@wardroom/contracts/common';
import { Column, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { UserAvatar } from '../../attachments/UserAvatar';

interface PersonHeadingProps {
  profile: PublicProfile;
  subtitle?: string;
}

export function PersonHeading({ profile, subtitle }: PersonHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <UserAvatar profile={profile} size={56} />
      <Column isFlexible>
        <Text role="heading" variant="title">
          {profile.displayName}
        </Text>
        {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
      </Column>
    </Row>
  );
}
