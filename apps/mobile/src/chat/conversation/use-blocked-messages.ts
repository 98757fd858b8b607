import { HISTORY_PAGE_SIZE } from '@wardroom/contracts/chat';
import { useCallback, useEffect, useState } from 'react';
import { useStoreSelector } from '../../state/use-store-selector';
import { isFromBlockedUser, type ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import type { MessageHistory } from '../messages/message-history';

interface BlockedMessages {
  /** Of consecutive collapsed messages from one sender, only the last remains, so that seeing it marks all as read. */
  collapseMessages: (messages: LocalMessage[]) => LocalMessage[];
  isCollapsed: (message: LocalMessage) => boolean;
  /** Shows the sender's messages until the screen closes. */
  revealSender: (senderId: string) => void;
}

/** Collapses the messages of blocked users in a group. The row of `firstUnreadId` always remains. */
export function useBlockedMessages(
  { blockedUserIds }: ConversationDetails,
  history: MessageHistory,
  firstUnreadId: string | undefined,
): BlockedMessages {
  const [revealedUserIds, setRevealedUserIds] = useState<string[]>([]);

  const isCollapsed = useCallback(
    (message: LocalMessage) =>
      isFromBlockedUser({ blockedUserIds }, message) &&
      !revealedUserIds.some(id => id === message.senderId),
    [blockedUserIds, revealedUserIds],
  );

  // A mostly collapsed page adds too few rows for the list to request the page before it.
  const collapsedPageStartMs = useStoreSelector(history.messageWindow, loaded => {
    const oldestPage = loaded?.messages.slice(0, HISTORY_PAGE_SIZE) ?? [];
    return oldestPage.filter(isCollapsed).length > HISTORY_PAGE_SIZE / 2
      ? loaded?.startMs
      : undefined;
  });
  useEffect(() => {
    if (collapsedPageStartMs !== undefined) history.loadOlderMessages();
  }, [history, collapsedPageStartMs]);

  const revealSender = useCallback(
    (senderId: string) => setRevealedUserIds(userIds => [...userIds, senderId]),
    [],
  );
  const collapseMessages = (messages: LocalMessage[]): LocalMessage[] =>
    messages.filter(
      (message, index) =>
        !isCollapsed(message) ||
        message.senderId !== messages[index + 1]?.senderId ||
        message.localId === firstUnreadId,
    );
  return { collapseMessages, isCollapsed, revealSender };
}
