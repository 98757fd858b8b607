import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useChatEngine } from '../chat/use-chat-engine';
import { AssistantClient } from './assistant-client';
import { AssistantClientContext } from './use-assistant-client';

/** Outlives the screen, so that a reply keeps streaming while the user is elsewhere. */
export function AssistantProvider({ children }: { children: ReactNode }): ReactElement {
  const engine = useChatEngine();
  const client = useMemo(
    () => new AssistantClient(engine.services.socket, engine.receivedChanges),
    [engine],
  );
  useEffect(() => client.start(), [client]);
  return <AssistantClientContext value={client}>{children}</AssistantClientContext>;
}
