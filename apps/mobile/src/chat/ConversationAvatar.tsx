import { getIdentityTone, IconTile } from '@wardroom/design';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useAccount } from '../account/use-account';
import { UserAvatar } from '../attachments/UserAvatar';
import { findPeer, type ConversationDetails } from './local-conversation';

interface ConversationAvatarProps {
  conversation: ConversationDetails;
  size: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const peer = findPeer(conversation, useAccount().id);
  if (conversation.kind === 'group') {
    return (
      <IconTile icon={Users} tone={getIdentityTone(conversation.id)} shape="circle" size={size} />
    );
  }
  if (!peer?.displayName) return <IconTile icon={UserX} tone="muted" shape="circle" size={size} />;
  return <UserAvatar profile={peer} size={size} />;
}
