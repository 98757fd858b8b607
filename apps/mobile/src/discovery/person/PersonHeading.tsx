import type { PublicProfile } from '@wardroom/contracts/common';
import { MediaObject, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { UserAvatar } from '../../attachments/UserAvatar';

interface PersonHeadingProps {
  profile: PublicProfile;
  subtitle?: string;
}

export function PersonHeading({ profile, subtitle }: PersonHeadingProps): ReactElement {
  return (
    <MediaObject gap="md" leading={<UserAvatar profile={profile} size={56} />}>
      <Text role="heading" variant="title">
        {profile.displayName}
      </Text>
      {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
    </MediaObject>
  );
}
