import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/use-account';
import { useServices } from '../services/context';
import { ChatEngine } from './engine/chat-engine';
import { runInBackground } from './engine/context';
import {
  startMessageNotifications,
  startUnreadIndicators,
} from './notifications/message-notifications';
import {
  backfillSearchColumns,
  BACKGROUND_DOWNLOAD,
  startHistoryDownload,
} from './search/history-download';
import { ChatEngineContext } from './use-chat-engine';

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const userId = useAccount().id;
  const engine = useMemo(() => new ChatEngine(services, userId), [services, userId]);
  useEffect(() => engine.start(), [engine]);
  useEffect(() => startMessageNotifications(engine), [engine]);
  useEffect(() => startUnreadIndicators(engine), [engine]);
  useEffect(() => {
    runInBackground(engine, backfillSearchColumns(engine));
    return startHistoryDownload(engine, BACKGROUND_DOWNLOAD);
  }, [engine]);
  return <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}
