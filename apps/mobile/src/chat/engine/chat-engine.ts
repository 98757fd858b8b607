import { newMessageEvent } from '@wardroom/contracts/chat';
import { subscribeToValues } from '../../database/json-column';
import { getConversationCollection, queryUnsentMessages } from '../../database/chat/queries';
import type { Services } from '../../services/services';
import { createStore, type Unsubscribe } from '../../state/store';
import { sortConversations, type LocalConversation } from '../local-conversation';
import { sortMessages, type LocalMessage } from '../local-message';
import type { ChatContext, ReceivedChanges } from './context';
import { startOutbox } from './outbox';
import { startReadTracker } from './read-marker';
import { SyncScheduler } from './sync-scheduler';
import { startUploader, type UploadProgress } from './uploader';

/**
 * Keeps one user's chats in the local database: it sends what is pending and stores what arrives.
 * Nothing in this directory imports react-native, so that tests and benchmarks run it under Node.
 */
export class ChatEngine implements ChatContext {
  isStopped = false;
  /** Most recent first. Undefined until the database has been read. */
  readonly conversations = createStore<LocalConversation[] | undefined>(undefined);
  readonly uploadProgress = createStore<UploadProgress>({});
  readonly receivedChanges = createStore<ReceivedChanges>({ messages: [], isLive: false });
  /** The conversation that the user is looking at. */
  readonly openConversationId = createStore<string | null>(null);
  readonly sync = new SyncScheduler(this);
  private serverClockOffsetMs = 0;

  constructor(
    readonly services: Services,
    readonly userId: string,
  ) {}

  /** The phone's time, corrected by the timestamp of the last live message. */
  estimateServerTimeMs(): number {
    return Date.now() + this.serverClockOffsetMs;
  }

  /** Returns the function that stops the engine. */
  start(): Unsubscribe {
    this.isStopped = false;
    const { database, socket } = this.services;
    const pendingMessages = createStore<LocalMessage[]>([]);
    const subscriptions = [
      this.sync.start(),
      startOutbox(this, pendingMessages),
      startUploader(this, pendingMessages, this.uploadProgress),
      startReadTracker(this, this.conversations, this.openConversationId),
      socket.subscribeToEvent(newMessageEvent, ({ message }) => {
        this.serverClockOffsetMs = Date.parse(message.createdAt) - Date.now();
      }),
      subscribeToValues(getConversationCollection(database).query(), conversations =>
        this.conversations.setValue(sortConversations(conversations)),
      ),
      subscribeToValues(queryUnsentMessages(database), messages => {
        pendingMessages.setValue(sortMessages(messages).filter(({ state }) => state === 'pending'));
      }),
    ];
    return () => {
      this.isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }
}
