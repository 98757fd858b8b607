import type { PublicProfile } from '@wardroom/contracts/common';
import { Avatar } from '@wardroom/design';
import type { ReactElement } from 'react';

interface UserAvatarProps {
  profile: PublicProfile;
  size?: number;
}

export function UserAvatar({ profile, size }: UserAvatarProps): ReactElement {
  return <Avatar id={profile.id} name={profile.displayName} size={size} />;
}
