import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { useServices } from '../services/context';
import { ChatEngine } from './engine/chat-engine';
import { ChatEngineContext } from './use-chat-engine';

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const userId = useAccount().id;
  const engine = useMemo(() => new ChatEngine(services, userId), [services, userId]);
  useEffect(() => engine.start(), [engine]);
  return <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}
