import { Q } from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import { queryUnreadMessages } from '../../database/chat/queries';
import { createStore, type Unsubscribe } from '../../state/store';
import type { ChatEngine } from '../engine/chat-engine';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import { lacksUnreadMessages, type LocalConversation } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import type { MessageHistory } from '../messages/message-history';

export interface UnreadRange {
  firstMessage: LocalMessage;
  count: number;
}

/**
 * Opens a conversation's history at its first unread message. Messages that arrive while it
 * is not visible, or with a catch-up, move the list there again instead of scrolling past as read.
 */
export class UnreadTracker {
  /** Stays after its messages are read, until the user sends a message. */
  readonly unreadRange = createStore<UnreadRange | undefined>(undefined);
  private readonly enqueueTask = pLimit(1);
  private conversation: LocalConversation | undefined;
  /** The read marker before the current absence or catch-up. All of its pages share one range. */
  private rangeStartMs: number | undefined;
  private newestSeenMs = 0;
  /** True while the conversation is visible, and messages arrive as they are sent. */
  private isLive = false;

  constructor(
    private readonly engine: ChatEngine,
    private readonly conversationId: string,
    private readonly history: MessageHistory,
  ) {}

  /** With `anchorMs`, the history opens at that message instead. */
  start(anchorMs?: number): Unsubscribe {
    const { conversations, openConversationId, sync, services } = this.engine;
    const liveStateStores = [openConversationId, sync.status, services.socket.isReady];
    const subscriptions = [
      ...liveStateStores.map(store => store.subscribe(() => this.updateLiveState())),
      conversations.subscribe(() => this.handleConversationChange()),
    ];
    this.updateLiveState();
    this.conversation = this.findConversation();
    if (anchorMs !== undefined) this.history.openConversation(this.conversationId, anchorMs);
    this.updateRange({ movesList: anchorMs === undefined });
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.conversation = undefined;
      this.history.closeConversation();
    };
  }

  readonly markAsSeen = (message: LocalMessage): void => {
    this.newestSeenMs = Math.max(this.newestSeenMs, message.createdAtMs);
    // Until the first unread message is stored, the list shows the last one, which would mark all.
    const isPositioned = this.conversation && !lacksUnreadMessages(this.conversation);
    if (isPositioned && this.history.messageWindow.getValue())
      runInBackground(this.engine, markAsRead(this.engine, message));
  };

  private findConversation(): LocalConversation | undefined {
    return this.engine.conversations.getValue()?.find(({ id }) => id === this.conversationId);
  }

  private updateLiveState(): void {
    const { openConversationId, sync, services } = this.engine;
    const { isSyncing, error } = sync.status.getValue();
    const wasLive = this.isLive;
    this.isLive =
      openConversationId.getValue() === this.conversationId &&
      services.socket.isReady.getValue() &&
      !isSyncing &&
      !error;
    if (wasLive && !this.isLive) this.rangeStartMs = undefined;
  }

  private handleConversationChange(): void {
    const previous = this.conversation;
    const current = this.findConversation();
    this.conversation = current;
    if (!previous || !current) return;

    const wasReloaded =
      current.historyStartMs > previous.historyStartMs ||
      (lacksUnreadMessages(previous) && !lacksUnreadMessages(current));
    const wasReadElsewhere =
      current.lastReadAtMs > Math.max(previous.lastReadAtMs, this.newestSeenMs);
    const hasEnqueuedMessage =
      current.lastMessage?.state === 'pending' &&
      current.lastMessage.localId !== previous.lastMessage?.localId;

    if (wasReloaded || (wasReadElsewhere && !this.isLive)) {
      this.rangeStartMs = undefined;
      this.updateRange({ movesList: true });
    } else if (current.unreadCount > previous.unreadCount && !this.isLive) {
      this.updateRange({ movesList: this.history.isAtEnd && !lacksUnreadMessages(current) });
    } else if (hasEnqueuedMessage) {
      this.rangeStartMs = undefined;
      this.unreadRange.setValue(undefined);
    }
  }

  private updateRange({ movesList }: { movesList: boolean }): void {
    const { engine, history, conversation } = this;
    if (!conversation) return;
    this.rangeStartMs ??= conversation.lastReadAtMs;
    const lastReadAtMs = this.rangeStartMs;
    if (movesList) history.clearWindow();
    const task = this.enqueueTask(async () => {
      const hasRange = conversation.unreadCount > 0 && !lacksUnreadMessages(conversation);
      const range = hasRange ? await this.findRange({ ...conversation, lastReadAtMs }) : undefined;
      if (!this.conversation) return;
      this.unreadRange.setValue(range);
      if (movesList) history.openConversation(conversation.id, range?.firstMessage.createdAtMs);
    });
    runInBackground(engine, task);
  }

  private async findRange(conversation: LocalConversation): Promise<UnreadRange | undefined> {
    const { services, userId } = this.engine;
    const query = queryUnreadMessages(services.database, conversation, userId);
    const [firstRecord] = await query.extend(Q.sortBy('sort_key'), Q.take(1)).fetch();
    return firstRecord && { firstMessage: firstRecord.value, count: await query.fetchCount() };
  }
}
