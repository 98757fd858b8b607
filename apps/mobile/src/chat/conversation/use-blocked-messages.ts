import { useCallback, useState } from 'react';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import type { ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';

interface BlockedMessages {
  /** Of consecutive collapsed messages from one sender, only the first remains. */
  collapseMessages: (messages: LocalMessage[]) => LocalMessage[];
  isCollapsed: (message: LocalMessage) => boolean;
  /** Shows the sender's messages until the screen closes. */
  revealSender: (senderId: string) => void;
}

/** Collapses the messages of blocked users in a group. The row of `firstUnreadId` always remains. */
export function useBlockedMessages(
  { kind }: ConversationDetails,
  firstUnreadId: string | undefined,
): BlockedMessages {
  const blockedUserIds = useBlockedUserIds();
  const [revealedUserIds, setRevealedUserIds] = useState<string[]>([]);

  const isCollapsed = useCallback(
    ({ senderId }: LocalMessage) =>
      kind === 'group' &&
      senderId !== null &&
      blockedUserIds.has(senderId) &&
      !revealedUserIds.includes(senderId),
    [kind, blockedUserIds, revealedUserIds],
  );
  const revealSender = useCallback(
    (senderId: string) => setRevealedUserIds(userIds => [...userIds, senderId]),
    [],
  );
  const collapseMessages = (messages: LocalMessage[]): LocalMessage[] =>
    messages.filter(
      (message, index) =>
        !isCollapsed(message) ||
        message.senderId !== messages[index - 1]?.senderId ||
        message.localId === firstUnreadId,
    );
  return { collapseMessages, isCollapsed, revealSender };
}
