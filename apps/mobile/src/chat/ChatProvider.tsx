import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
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

const ChatEngineContext = createContext<ChatEngine | null>(null);

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { id: userId, readReceiptsEnabled } = useAccount();
  const engine = useMemo(() => new ChatEngine(services, userId), [services, userId]);
  useEffect(() => engine.start(), [engine]);
  // The server withholds read receipts while the switch is off, so turning it on needs a sync.
  const wasEnabled = useRef(readReceiptsEnabled);
  useEffect(() => {
    if (readReceiptsEnabled && !wasEnabled.current) void engine.sync.syncAllConversations();
    wasEnabled.current = readReceiptsEnabled;
  }, [engine, readReceiptsEnabled]);
  useEffect(() => startMessageNotifications(engine), [engine]);
  useEffect(() => startUnreadIndicators(engine), [engine]);
  useEffect(() => {
    runInBackground(engine, backfillSearchColumns(engine));
    return startHistoryDownload(engine, BACKGROUND_DOWNLOAD);
  }, [engine]);
  return <ChatEngineContext value={engine}>{children}</ChatEngineContext>;
}

export function useChatEngine(): ChatEngine {
  const engine = use(ChatEngineContext);
  if (!engine) throw new Error('useChatEngine requires a ChatProvider');
  return engine;
}
