import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useChatEngine } from '../chat';
import { AssistantClient } from './assistant-client';
import { restoreUnsentQuestion } from './unsent-question';

const AssistantClientContext = createContext<AssistantClient | null>(null);

/** Outlives the screen, so that a reply keeps streaming while the user is elsewhere. */
export function AssistantProvider({ children }: { children: ReactNode }): ReactElement {
  const engine = useChatEngine();
  const { socket, capabilities } = engine.services;
  const client = useMemo(
    () => new AssistantClient(socket, engine.receivedChanges, capabilities.clock),
    [socket, engine, capabilities],
  );
  useEffect(() => client.start(), [client]);
  useEffect(
    () => void restoreUnsentQuestion(engine).catch(capabilities.reportError),
    [engine, capabilities],
  );
  return <AssistantClientContext value={client}>{children}</AssistantClientContext>;
}

export function useAssistantClient(): AssistantClient {
  const client = use(AssistantClientContext);
  if (!client) throw new Error('useAssistantClient requires an AssistantProvider');
  return client;
}
