import { replaceEqualDeep } from '@tanstack/react-query';
import { subscribeToValues } from '../../database/json-column';
import { getConversationCollection, queryUnsentMessages } from '../../database/chat/queries';
import type { Services } from '../../services/services';
import { createEmitter, createStore, type Unsubscribe } from '../../state/store';
import { sortConversations, type LocalConversation } from '../local-conversation';
import { sortMessages, type LocalMessage } from '../local-message';
import type { ChatContext, ReceivedChanges } from './context';
import { startOutbox } from './outbox';
import { startChangeSender } from './pending-changes';
import { SyncScheduler } from './sync-scheduler';
import { startUploader, type UploadProgress } from './uploader';

/**
 * Keeps one user's chats in the local database: it sends what is pending and stores what arrives.
 * Nothing in this directory imports react-native, so that tests and benchmarks run it under Node.
 */
export class ChatEngine implements ChatContext {
  isStopped = false;
  /** Most recent first. Undefined until the database has been read. Its cursors may be behind. */
  readonly conversations = createStore<LocalConversation[] | undefined>(undefined);
  readonly uploadProgress = createStore<UploadProgress>({});
  readonly receivedChanges = createEmitter<ReceivedChanges>();
  /** The visible conversation. */
  readonly openConversationId = createStore<string | null>(null);
  readonly sync = new SyncScheduler(this);

  constructor(
    readonly services: Services,
    readonly userId: string,
  ) {}

  /** Returns the function that stops the engine. */
  start(): Unsubscribe {
    this.isStopped = false;
    const { database } = this.services;
    const pendingMessages = createStore<LocalMessage[]>([]);
    const subscriptions = [
      this.sync.start(),
      startOutbox(this, pendingMessages),
      startUploader(this, pendingMessages, this.uploadProgress),
      startChangeSender(this),
      subscribeToValues(getConversationCollection(database).query(), conversations =>
        this.publishConversations(conversations),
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

  /** No screen shows the cursor, so a change that only moves it, such as a reaction, is skipped. */
  private publishConversations(storedConversations: LocalConversation[]): void {
    const previousList = this.conversations.getValue();
    const previousById = new Map(previousList?.map(previous => [previous.id, previous]));
    const list = sortConversations(storedConversations).map(stored => {
      const previous = previousById.get(stored.id);
      if (!previous || previous === stored) return stored;
      const { cursor, lastChange } = previous;
      return replaceEqualDeep(previous, { ...stored, cursor, lastChange }) === previous
        ? previous
        : stored;
    });
    const isUnchanged =
      previousList?.length === list.length &&
      list.every((item, index) => item === previousList[index]);
    if (!isUnchanged) this.conversations.setValue(list);
  }
}
