import type { PublicProfile } from '@wardroom/contracts/common';
import { Avatar } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useAttachmentUri } from './use-attachment-uri';

interface UserAvatarProps {
  profile: PublicProfile;
  size?: number;
}

/** Shows initials until the picture is on the phone. */
export function UserAvatar({ profile, size }: UserAvatarProps): ReactElement {
  const { uri } = useAttachmentUri(profile.avatarId, 'thumbnail');
  return <Avatar id={profile.id} name={profile.displayName} imageUri={uri} size={size} />;
}
