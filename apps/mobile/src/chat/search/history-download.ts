/** Puts every message's text on the phone, where search runs. Attachments are not downloaded. */
import { Q } from '@nozbe/watermelondb';
import { SECOND_MS } from '@wardroom/contracts/common';
import { getMessageCollection } from '../../database/chat/queries';
import type { Unsubscribe } from '../../state/store';
import type { ChatEngine } from '../engine/chat-engine';
import { reportUnexpectedError, runWriter, type ChatContext } from '../engine/context';
import { fetchOlderMessages } from '../engine/history';
import { isListedConversation, type LocalConversation } from '../local-conversation';

interface DownloadOptions {
  /** Without it, every conversation is downloaded, the most recent first. */
  conversationId?: string;
  intervalMs: number;
  maxPageCount: number;
}

const PAGE_SIZE = 200;
const RETRY_DELAY_MS = 10 * SECOND_MS;

/** WatermelonDB keeps each written record in memory, so a long history takes several launches. */
export const BACKGROUND_DOWNLOAD: DownloadOptions = {
  intervalMs: 3 * SECOND_MS,
  maxPageCount: 100,
};

/** For a screen whose content is waiting for the history. */
export const FOREGROUND_DOWNLOAD: DownloadOptions = { intervalMs: 200, maxPageCount: Infinity };

export function findIncompleteConversation(
  conversations: LocalConversation[] | undefined,
  conversationId?: string,
): LocalConversation | undefined {
  return conversations?.find(
    conversation =>
      conversation.historyStartMs > 0 &&
      conversation.sendPermission !== 'removed' &&
      (conversationId ? conversation.id === conversationId : isListedConversation(conversation)),
  );
}

/** Fetches one page of older messages per interval, while the socket is connected. */
export function startHistoryDownload(
  engine: ChatEngine,
  { conversationId, intervalMs, maxPageCount }: DownloadOptions,
): Unsubscribe {
  let remainingPageCount = maxPageCount;
  let timer = setTimeout(() => void downloadNextPage(), intervalMs);

  async function downloadNextPage(): Promise<void> {
    const conversation = findIncompleteConversation(
      engine.conversations.getValue(),
      conversationId,
    );
    let delayMs = intervalMs;
    try {
      if (conversation && engine.services.socket.isReady.getValue()) {
        await fetchOlderMessages(engine, conversation.id, PAGE_SIZE);
        remainingPageCount--;
      }
    } catch (error) {
      reportUnexpectedError(engine, error);
      delayMs = RETRY_DELAY_MS;
    }
    if (remainingPageCount > 0) timer = setTimeout(() => void downloadNextPage(), delayMs);
  }

  return () => {
    remainingPageCount = 0;
    clearTimeout(timer);
  };
}

/** Fills the search columns of the rows from schema version 1, which SQL cannot normalise. */
export async function backfillSearchColumns(context: ChatContext): Promise<void> {
  const { database } = context.services;
  const query = getMessageCollection(database).query(
    Q.where('search_text', null),
    Q.sortBy('sort_key', Q.desc),
    Q.take(PAGE_SIZE),
  );
  const updatedCount = await runWriter(context, async () => {
    const records = await query.fetch();
    await database.batch(
      records.map(record => {
        const { value } = record;
        return record.prepareUpdate(() => {
          record.value = value;
        });
      }),
    );
    return records.length;
  });
  if (updatedCount === PAGE_SIZE) await backfillSearchColumns(context);
}
