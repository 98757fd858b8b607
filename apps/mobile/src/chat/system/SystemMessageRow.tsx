import type { SystemEvent } from '@wardroom/contracts/chat';
import type { IconGlyph } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hand from 'lucide-react-native/icons/hand';
import Image from 'lucide-react-native/icons/image';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { createContext, use, type ComponentType, type ReactElement } from 'react';
import { useAccount } from '../../account/use-account';
import type { ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { InlineNotice } from '../../shell/InlineNotice';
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
  computer_alert: TriangleAlert,
  start_requested: Hand,
  computer_reserved: Bookmark,
  reservation_ended: BookmarkX,
  stop_warning: CalendarClock,
};

export interface SystemCardProps extends SystemMessageRowProps {
  event: SystemEvent;
  /** The message as a line of text. */
  children: ReactElement;
}

/** Lets a domain above chat show its events as cards, or add to their line. */
export const SystemCardContext = createContext<ComponentType<SystemCardProps>>(
  ({ children }) => children,
);

export function SystemMessageRow({ conversation, message }: SystemMessageRowProps): ReactElement {
  const event = parseSystemEvent(message);
  const SystemCard = use(SystemCardContext);
  const line = (
    <InlineNotice
      align="center"
      icon={event && ICONS[event.kind]}
      text={formatSystemMessage(conversation, message, useAccount().id)}
    />
  );
  if (!event) return line;
  return (
    // The key stops a recycled row from keeping another card's state.
    <SystemCard key={message.localId} conversation={conversation} message={message} event={event}>
      {line}
    </SystemCard>
  );
}
