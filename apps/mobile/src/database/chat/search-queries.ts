import { Q, type Database, type Query } from '@nozbe/watermelondb';
import type { AttachmentKind } from '@wardroom/contracts/attachments';
import type { MessageRecord } from './message-record';
import { getMessageCollection } from './queries';

export interface MessageSearch {
  /** `files` are the messages with a document, and `messages` are the others. */
  section: 'messages' | 'files';
  /** Normalised with `normalizeSearchText`. A match contains each of them. */
  terms: string[];
  conversationId?: string;
  /** A conversation to leave out. */
  excludedId?: string;
  limit: number;
}

export const SEARCH_PAGE_SIZE = 20;

/**
 * Newest first. It scans the `messages_search` index for substrings, which needs no word boundaries
 * and so also works for Chinese and Japanese.
 */
export function queryMatchingMessages(
  database: Database,
  { section, terms, conversationId, excludedId, limit }: MessageSearch,
): Query<MessageRecord> {
  // SQLite tests an index entry's conditions in this order, so the most selective ones come first.
  return getMessageCollection(database).query(
    // With an equality, SQLite would use `messages_page` and read whole rows, which is 4 times slower.
    ...(conversationId ? [Q.where('conversation_id', Q.includes(conversationId))] : []),
    ...terms.map(term => Q.where('search_text', Q.includes(term))),
    ...(conversationId ? [] : [Q.where('conversation_id', Q.notEq(excludedId ?? null))]),
    // `Q.eq` becomes `is`, for which SQLite does not use a partial index.
    Q.where('attachment_kind', section === 'files' ? Q.oneOf(['document']) : Q.notEq('document')),
    Q.where('search_text', Q.notEq('')),
    Q.sortBy('sort_key', Q.desc),
    Q.take(limit),
  );
}

/** A conversation's sent messages with an attachment of one of `kinds`, newest first. */
export function queryAttachmentMessages(
  database: Database,
  conversationId: string,
  kinds: readonly AttachmentKind[],
): Query<MessageRecord> {
  return getMessageCollection(database).query(
    Q.where('conversation_id', conversationId),
    Q.where('attachment_kind', Q.oneOf([...kinds])),
    Q.where('server_id', Q.notEq(null)),
    Q.sortBy('sort_key', Q.desc),
  );
}
