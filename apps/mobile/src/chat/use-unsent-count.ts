import { useStore } from '../state/store';
import { useChatEngine } from './use-chat-engine';

/** Counts the pending and failed messages, which sign-out would discard. */
export function useUnsentMessageCount(): number {
  return useStore(useChatEngine().unsentMessageCount);
}
