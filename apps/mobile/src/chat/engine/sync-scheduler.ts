import {
  conversationReadEvent,
  conversationUpdatedEvent,
  messageDeletedEvent,
  messageUpdatedEvent,
  newMessageEvent,
  readByAllEvent,
} from '@wardroom/contracts/chat';
import { SECOND_MS } from '@wardroom/contracts/common';
import { contactsUpdatedEvent } from '@wardroom/contracts/discovery';
import { teamUpdatedEvent } from '@wardroom/contracts/teams';
import pLimit from 'p-limit';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import { createStore, type Unsubscribe } from '../../state/store';
import { reportUnexpectedError, runInBackground, runWriter, type ChatContext } from './context';
import { eraseExpiredMessages, EXPIRY_CHECK_INTERVAL_MS } from './expiry';
import { prefetchRecentHistory } from './history';
import { advanceReadByAll, advanceReadMarker } from './read-marker';
import {
  syncAllConversations,
  syncConversation,
  syncLiveEvents,
  type MessageEvent,
} from './sync-conversations';

export const SYNC_RETRY_DELAY_MS = 10 * SECOND_MS;
/** A live event is written at once, and those that follow within this time form one batch. */
const EVENT_BATCH_INTERVAL_MS = 50;

const LAST_SYNC_TIME: Preference<number | null> = {
  key: 'chatSyncedAtMs',
  schema: z.number(),
  defaultValue: null,
};

/** Stored, so that a wrong phone clock does not erase messages early after an offline launch. */
const SERVER_CLOCK_OFFSET: Preference<number> = {
  key: 'serverClockOffsetMs',
  schema: z.number(),
  defaultValue: 0,
};

interface SyncStatus {
  /** When the device was last known to be up to date. Null before the first sync. */
  syncedAtMs: number | null;
  isSyncing: boolean;
  error: Error | null;
}

/** Runs syncs and live events one at a time, so that an older response never overwrites a newer one. */
export class SyncScheduler {
  readonly status = createStore<SyncStatus>({ syncedAtMs: null, isSyncing: false, error: null });
  private readonly enqueueTask = pLimit(1);
  /** A full sync that has not begun, which further requests share. */
  private queuedFullSync: Promise<void> | null = null;
  private readonly queuedEvents: MessageEvent[] = [];
  private batchTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: ChatContext) {}

  start(): Unsubscribe {
    const { context } = this;
    const { socket, capabilities } = context.services;
    const handleMessage = (event: MessageEvent): void => {
      this.queuedEvents.push(event);
      if (this.batchTimer === undefined) this.flushEvents();
    };
    const checkExpiry = (): void => runInBackground(context, eraseExpiredMessages(context));
    const expiryTimer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    const subscriptions = [
      capabilities.isForeground.subscribe(checkExpiry),
      socket.isReady.subscribe(isReady => this.handleConnectionChange(isReady)),
      socket.subscribeToEvent(newMessageEvent, handleMessage),
      socket.subscribeToEvent(messageUpdatedEvent, handleMessage),
      socket.subscribeToEvent(messageDeletedEvent, handleMessage),
      socket.subscribeToEvent(conversationUpdatedEvent, ({ conversationId }) => {
        void this.runTask(() => syncConversation(context, conversationId));
      }),
      socket.subscribeToEvent(conversationReadEvent, ({ conversationId, lastReadAt }) => {
        void this.runTask(() => advanceReadMarker(context, conversationId, Date.parse(lastReadAt)));
      }),
      socket.subscribeToEvent(readByAllEvent, ({ conversationId, readByAllAt }) => {
        void this.runTask(() => advanceReadByAll(context, conversationId, readByAllAt));
      }),
      // Contacts and teams decide the `sendPermission` of direct conversations.
      socket.subscribeToEvent(contactsUpdatedEvent, () => void this.syncAllConversations()),
      socket.subscribeToEvent(teamUpdatedEvent, () => void this.syncAllConversations()),
    ];
    void this.runTask(() => this.restoreStatus());
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(this.retryTimer);
      clearInterval(expiryTimer);
      this.queuedEvents.length = 0;
    };
  }

  /** Never rejects: a failure appears in `status` and is retried. */
  syncAllConversations(): Promise<void> {
    this.updateStatus({ isSyncing: true });
    this.queuedFullSync ??= this.runTask(() => this.runFullSync());
    return this.queuedFullSync;
  }

  /** Removes the local copy when the user is not a member. Rejects when a request fails. */
  syncConversation(conversationId: string): Promise<void> {
    return this.enqueueTask(() => syncConversation(this.context, conversationId));
  }

  private flushEvents(): void {
    this.batchTimer = undefined;
    if (this.queuedEvents.length === 0) return;
    void this.runTask(() => syncLiveEvents(this.context, this.queuedEvents.splice(0)));
    this.batchTimer = setTimeout(() => this.flushEvents(), EVENT_BATCH_INTERVAL_MS);
  }

  private async restoreStatus(): Promise<void> {
    const { database, socket, serverClock } = this.context.services;
    serverClock.offsetMs.setValue(await readPreference(database, SERVER_CLOCK_OFFSET));
    await eraseExpiredMessages(this.context);
    const syncedAtMs = await readPreference(database, LAST_SYNC_TIME);
    this.updateStatus({ syncedAtMs });
    // The first sync does not wait for the socket, so that an unreachable server shows as an error.
    if (syncedAtMs === null || socket.isReady.getValue()) void this.syncAllConversations();
  }

  private handleConnectionChange(isReady: boolean): void {
    const { isSyncing, error } = this.status.getValue();
    if (isReady) void this.syncAllConversations();
    // Live events have kept the device up to date until now.
    else if (!isSyncing && !error)
      this.updateStatus({ syncedAtMs: this.context.services.capabilities.clock.now() });
  }

  private async runFullSync(): Promise<void> {
    const { context } = this;
    this.queuedFullSync = null;
    if (context.isStopped) return;
    clearTimeout(this.retryTimer);
    await syncAllConversations(context);
    const { database, capabilities, serverClock } = context.services;
    const syncedAtMs = capabilities.clock.now();
    await runWriter(context, async () => {
      await writePreference(database, LAST_SYNC_TIME, syncedAtMs);
      await writePreference(database, SERVER_CLOCK_OFFSET, serverClock.offsetMs.getValue());
    });
    this.updateStatus({ syncedAtMs, isSyncing: this.queuedFullSync !== null, error: null });
    runInBackground(context, prefetchRecentHistory(context));
  }

  /** A failed task may have dropped a change, so a full sync follows it. */
  private async runTask(task: () => Promise<unknown>): Promise<void> {
    await this.enqueueTask(task).catch((error: Error) => {
      reportUnexpectedError(this.context, error);
      this.updateStatus({ isSyncing: false, error });
      clearTimeout(this.retryTimer);
      if (this.context.isStopped || !this.context.services.socket.isReady.getValue()) return;
      this.retryTimer = setTimeout(() => void this.syncAllConversations(), SYNC_RETRY_DELAY_MS);
    });
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    this.status.setValue({ ...this.status.getValue(), ...fields });
  }
}
