import {
  memberTypingEvent,
  newMessageEvent,
  TYPING_INTERVAL_MS,
  TYPING_TIMEOUT_MS,
  type TypingEvent,
} from '@wardroom/contracts/chat';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { useSocketEvent } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import type { ConversationDetails } from '../local-conversation';

interface TypingReporter {
  reportTyping: () => void;
  /** A sent message ends the indicator, so the next keystroke has to start it again. */
  resetTyping: () => void;
}

export function useTypingReporter(conversationId: string): TypingReporter {
  const { socket, capabilities } = useServices();
  const { readReceiptsEnabled } = useAccount();
  const reportedAtMs = useRef(0);
  return {
    reportTyping(): void {
      const nowMs = capabilities.clock.now();
      if (!readReceiptsEnabled || nowMs - reportedAtMs.current < TYPING_INTERVAL_MS) return;
      reportedAtMs.current = nowMs;
      socket.sendEvent<TypingEvent>({ type: 'typing', conversationId });
    },
    resetTyping(): void {
      reportedAtMs.current = 0;
    },
  };
}

/** The typing indicator's text. Undefined while no member is typing. */
export function useTypingText({ id, kind, members }: ConversationDetails): string | undefined {
  const { t } = useTranslation();
  const [timersByUserId] = useState(() => new Map<string | null, ReturnType<typeof setTimeout>>());
  const [typingIds, setTypingIds] = useState<(string | null)[]>([]);

  function endTyping(userId: string | null): void {
    clearTimeout(timersByUserId.get(userId));
    if (timersByUserId.delete(userId)) setTypingIds([...timersByUserId.keys()]);
  }

  useSocketEvent(memberTypingEvent, ({ conversationId, userId }) => {
    if (conversationId !== id) return;
    clearTimeout(timersByUserId.get(userId));
    timersByUserId.set(
      userId,
      setTimeout(() => endTyping(userId), TYPING_TIMEOUT_MS),
    );
    setTypingIds([...timersByUserId.keys()]);
  });
  useSocketEvent(newMessageEvent, ({ message }) => {
    if (message.conversationId === id) endTyping(message.senderId);
  });
  useEffect(() => () => timersByUserId.forEach(timer => clearTimeout(timer)), [timersByUserId]);

  const typingMembers = members.filter(member => typingIds.includes(member.id));
  if (!typingMembers[0]) return undefined;
  if (kind !== 'group') return t('chat.conversation.peerTyping');
  return t('chat.conversation.typing', {
    name: typingMembers[0].displayName,
    count: typingMembers.length,
  });
}
