import { createContext, use } from 'react';
import type { AssistantClient } from './assistant-client';

export const AssistantClientContext = createContext<AssistantClient | null>(null);

export function useAssistantClient(): AssistantClient {
  const client = use(AssistantClientContext);
  if (!client) throw new Error('useAssistantClient requires an AssistantProvider');
  return client;
}
