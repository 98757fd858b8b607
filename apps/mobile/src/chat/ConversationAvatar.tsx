import { Avatar, IconTile } from '@wardroom/design';
import UserX from 'lucide-react-native/icons/user-x';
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
  const { id, name, avatarId, teamId } = conversation;
  if (teamId) return <Avatar id={teamId} name={name ?? ''} shape="square" size={size} />;
  if (name !== null)
    return <UserAvatar profile={{ id, displayName: name, avatarId }} size={size} />;
  if (!peer?.displayName) return <IconTile icon={UserX} tone="muted" shape="circle" size={size} />;
  return <UserAvatar profile={peer} size={size} />;
}
