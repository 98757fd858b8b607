import { Q } from '@nozbe/watermelondb';
import { PENDING_SORT_OFFSET } from '../../database/chat/message-record';
import { queryVisibleMessages } from '../../database/chat/queries';
import { subscribeToValues } from '../../database/json-column';
import { createStore, type Unsubscribe } from '../../state/store';
import { reportUnexpectedError, runInBackground, type ChatContext } from '../engine/context';
import {
  fetchHistoryFrom,
  fetchOlderMessages,
  findPageEnd,
  findStoredPage,
} from '../engine/history';
import { sortMessages, type LocalMessage } from '../local-message';

interface MessageRange {
  /** 0 when no message precedes the range. */
  startMs: number;
  /** Exclusive. Undefined when the range reaches the newest message, and includes new ones. */
  endSortKey?: number;
  /** The time of the message at which the list opens. Undefined opens it at the end. */
  anchorMs?: number;
}

interface MessageWindow extends MessageRange {
  /** Oldest first. */
  messages: LocalMessage[];
}

/** Observes a range of one conversation's messages, which grows by pages in both directions. */
export class MessageHistory {
  /** Undefined until the first page has been read. */
  readonly messageWindow = createStore<MessageWindow | undefined>(undefined);
  readonly hasOlderPageFailed = createStore(false);
  /** The time of the message that a jump has just revealed. */
  readonly highlightedAtMs = createStore<number | null>(null);
  /** Whether the list follows new messages. Its scroll controller keeps this current. */
  isAtEnd = true;
  /** `openConversation` replaces the object, so that a page that loads later has no effect. */
  private range: (MessageRange & { conversationId: string; isLoading?: boolean }) | undefined;
  private unsubscribeFromRange: Unsubscribe | undefined;

  constructor(private readonly context: ChatContext) {}

  /** Loads a page on each side of `anchorMs`, or without it the newest page. */
  openConversation(conversationId: string, anchorMs?: number): void {
    this.closeConversation();
    this.range = { conversationId, anchorMs, startMs: anchorMs ?? PENDING_SORT_OFFSET };
    this.isAtEnd = anchorMs === undefined;
    if (anchorMs === undefined) return this.loadOlderMessages();
    // A quoted message can be stored without the ones after it. Offline, the list opens after the gap.
    const task = Promise.allSettled([fetchHistoryFrom(this.context, conversationId, anchorMs)])
      .then(() => this.extendEnd(anchorMs))
      .then(this.loadOlderMessages);
    runInBackground(this.context, task);
  }

  closeConversation(): void {
    this.unsubscribeFromRange?.();
    this.range = undefined;
  }

  /** Unmounts the list, so that the next `openConversation` sets its position. */
  clearWindow(): void {
    this.closeConversation();
    this.messageWindow.setValue(undefined);
  }

  /** Replaces the window with the newest page, without loading the messages in between. */
  skipToLatest(): void {
    if (!this.range) return;
    const { conversationId } = this.range;
    this.clearWindow();
    this.openConversation(conversationId);
  }

  /** Replaces the window with the pages around a message, after downloading those that are missing. */
  async skipToMessage(conversationId: string, createdAtMs: number): Promise<void> {
    await fetchHistoryFrom(this.context, conversationId, createdAtMs);
    if (!this.range) return;
    this.clearWindow();
    this.openConversation(conversationId, createdAtMs);
    this.highlightedAtMs.setValue(createdAtMs);
  }

  readonly loadOlderMessages = (): void => void this.extendStart();

  readonly loadNewerMessages = (): void => {
    const endSortKey = this.range?.endSortKey;
    if (!endSortKey) return;
    const task = this.extendEnd(endSortKey).then(() => this.observeRange());
    runInBackground(this.context, task);
  };

  /** Shows the stored part of the page first, so that it can be read offline. Never rejects. */
  private async extendStart(): Promise<void> {
    const { context, range } = this;
    if (!range || range.isLoading || range.startMs === 0) return;
    const { conversationId, startMs: beforeMs } = range;
    const showStoredPage = async (): Promise<{ isComplete: boolean }> => {
      const page = await findStoredPage(context, conversationId, beforeMs);
      range.startMs = page.startMs;
      if (range === this.range) this.observeRange();
      return page;
    };

    range.isLoading = true;
    this.hasOlderPageFailed.setValue(false);
    try {
      if ((await showStoredPage()).isComplete) return;
      await fetchOlderMessages(context, conversationId);
      await showStoredPage();
    } catch (error) {
      reportUnexpectedError(context, error);
      this.hasOlderPageFailed.setValue(true);
    } finally {
      range.isLoading = false;
    }
  }

  private async extendEnd(fromSortKey: number): Promise<void> {
    const { context, range } = this;
    if (!range) return;
    range.endSortKey = await findPageEnd(context, range.conversationId, fromSortKey);
  }

  private observeRange(): void {
    if (!this.range) return;
    const { conversationId, startMs, endSortKey, anchorMs } = this.range;
    const query = queryVisibleMessages(this.context.services.database, conversationId, startMs);
    this.unsubscribeFromRange?.();
    this.unsubscribeFromRange = subscribeToValues(
      endSortKey ? query.extend(Q.where('sort_key', Q.lt(endSortKey))) : query,
      values =>
        this.messageWindow.setValue({
          startMs,
          endSortKey,
          anchorMs,
          messages: sortMessages(values),
        }),
    );
  }
}
