import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useChatEngine } from '../chat';
import { AssistantClient } from './assistant-client';
import { useRestoreUnsentQuestion } from './unsent-question';

const AssistantClientContext = createContext<AssistantClient | null>(null);

/** Outlives the screen, so that a reply keeps streaming while the user is elsewhere. */
export function AssistantProvider({ children }: { children: ReactNode }): ReactElement {
  const { services, receivedChanges } = useChatEngine();
  const client = useMemo(
    () => new AssistantClient(services.socket, services.capabilities.clock),
    [services],
  );
  useEffect(() => client.start(), [client]);
  useEffect(
    () => receivedChanges.subscribe(({ messages }) => client.discardClearedQuestions(messages)),
    [receivedChanges, client],
  );
  useRestoreUnsentQuestion();
  return <AssistantClientContext value={client}>{children}</AssistantClientContext>;
}

export function useAssistantClient(): AssistantClient {
  const client = use(AssistantClientContext);
  if (!client) throw new Error('useAssistantClient requires an AssistantProvider');
  return client;
}
