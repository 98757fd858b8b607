import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { useServices } from '../services/context';
import { ChatEngine } from './engine/chat-engine';
import { useMessageNotifications } from './notifications/use-message-notifications';
import { ChatEngineContext } from './use-chat-engine';

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const userId = useAccount().id;
  const engine = useMemo(() => new ChatEngine(services, userId), [services, userId]);
  useEffect(() => engine.start(), [engine]);
  useMessageNotifications(engine);
  return <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}
