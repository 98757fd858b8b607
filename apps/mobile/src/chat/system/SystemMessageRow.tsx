import type { SystemEvent } from '@wardroom/contracts/chat';
import type { IconGlyph } from '@wardroom/design';
import Image from 'lucide-react-native/icons/image';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/use-account';
import type { ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { InlineNotice } from '../messages/InlineNotice';
import { formatSystemMessage, parseSystemEvent } from './system-text';

interface SystemMessageRowProps {
  conversation: ConversationDetails;
  message: LocalMessage;
}

const ICONS: Record<SystemEvent['kind'], IconGlyph> = {
  members_added: UserPlus,
  member_removed: UserMinus,
  member_left: LogOut,
  expiry_changed: Timer,
  group_renamed: Pencil,
  group_photo_changed: Image,
  ai_changed: Sparkles,
};

export function SystemMessageRow({ conversation, message }: SystemMessageRowProps): ReactElement {
  const event = parseSystemEvent(message);
  return (
    <InlineNotice
      align="center"
      icon={event && ICONS[event.kind]}
      text={formatSystemMessage(conversation, message, useAccount().id)}
    />
  );
}
