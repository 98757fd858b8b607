import { useEffect, useEffectEvent } from 'react';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import type { ChatEngine } from '../engine/chat-engine';
import { startMessageNotifications, startUnreadIndicators } from './message-notifications';

export function useMessageNotifications(engine: ChatEngine): void {
  const blockedUserIds = useBlockedUserIds();
  const isBlocked = useEffectEvent((userId: string) => blockedUserIds.has(userId));
  useEffect(() => startMessageNotifications(engine, userId => isBlocked(userId)), [engine]);
  useEffect(() => startUnreadIndicators(engine), [engine]);
}
