import { createContext, use } from 'react';
import type { ChatEngine } from './engine/chat-engine';

export const ChatEngineContext = createContext<ChatEngine | null>(null);

export function useChatEngine(): ChatEngine {
  const engine = use(ChatEngineContext);
  if (!engine) throw new Error('useChatEngine requires a ChatProvider');
  return engine;
}
