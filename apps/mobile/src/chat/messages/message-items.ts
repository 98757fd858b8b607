import { replaceEqualDeep } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { hasMedia, isUnsent, type LocalMessage } from '../local-message';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;
const CHARACTERS_PER_LINE = 32;

export interface RowContent {
  /** For an album, its last message, which has the caption and takes replies and reactions. */
  message: LocalMessage;
  /** Every message of an album's grid, or of the run of tombstones that a deleted album leaves. */
  album?: LocalMessage[];
}

/** A group is a run of one sender's messages that are close in time. */
export interface GroupedMessage extends RowContent {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export interface MessageItem extends GroupedMessage {
  isFirstOfDay: boolean;
}

function isSameDay(left: LocalMessage, right: LocalMessage): boolean {
  return new Date(left.createdAtMs).toDateString() === new Date(right.createdAtMs).toDateString();
}

function isSameGroup(earlier?: LocalMessage, later?: LocalMessage): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.senderId === later.senderId &&
    Boolean(earlier.systemEvent) === Boolean(later.systemEvent) &&
    later.createdAtMs - earlier.createdAtMs <= MAX_GROUP_GAP_MS &&
    isSameDay(earlier, later)
  );
}

/** A message with its own caption or reactions ends a grid, so that those stay visible. */
function isSameGrid(earlier: LocalMessage, later: LocalMessage): boolean {
  return (
    earlier.albumId !== undefined &&
    earlier.albumId === later.albumId &&
    earlier.senderId === later.senderId &&
    earlier.body === '' &&
    !earlier.reactions &&
    (earlier.state === 'failed') === (later.state === 'failed') &&
    [earlier, later].every(message => hasMedia(message) && !message.pendingChanges?.deletion)
  );
}

/** A tombstone has no `albumId`. */
function isSameDeletedRun(earlier: LocalMessage, later: LocalMessage): boolean {
  return earlier.state === 'deleted' && later.state === 'deleted' && isSameGroup(earlier, later);
}

function groupAlbums(messages: LocalMessage[]): RowContent[] {
  const rows: RowContent[] = [];
  for (const message of messages) {
    const row = rows.at(-1);
    if (row && (isSameGrid(row.message, message) || isSameDeletedRun(row.message, message)))
      Object.assign(row, { message, album: [...listRowMessages(row), message] });
    else rows.push({ message });
  }
  return rows;
}

export function listRowMessages({ message, album }: RowContent): LocalMessage[] {
  return album ?? [message];
}

/** `createdAtMs` identifies a sent message within its conversation. */
export function includesMessageAt(
  item: GroupedMessage,
  createdAtMs: number | null | undefined,
): boolean {
  return listRowMessages(item).some(message => message.createdAtMs === createdAtMs);
}

/** Appends none if the first was sent before `storedMessages`, because an earlier page has them. */
export function appendOptimisticMessages(
  storedMessages: LocalMessage[],
  optimisticMessages: LocalMessage[],
): LocalMessage[] {
  const [firstMessage] = optimisticMessages;
  const firstStoredMs = storedMessages[0]?.createdAtMs ?? 0;
  if (firstMessage && !isUnsent(firstMessage) && firstMessage.createdAtMs < firstStoredMs)
    return storedMessages;
  const storedIds = new Set(storedMessages.map(({ localId }) => localId));
  const unstoredMessages = optimisticMessages.filter(({ localId }) => !storedIds.has(localId));
  return [...storedMessages, ...unstoredMessages];
}

const itemsByMessage = new WeakMap<LocalMessage, MessageItem>();

/** An unchanged item keeps its identity, so that FlashList skips its cell. */
export function buildMessageItems(
  messages: LocalMessage[],
  hasOlderMessages: boolean,
): MessageItem[] {
  return groupAlbums(messages).map(({ message, album }, index, rows) => {
    const previous = rows[index - 1]?.message;
    const item = replaceEqualDeep(itemsByMessage.get(message), {
      message,
      album,
      isFirstInGroup: !isSameGroup(previous, message),
      isLastInGroup: !isSameGroup(message, rows[index + 1]?.message),
      // A separator that the next page removed would move the rows below it.
      isFirstOfDay: previous ? !isSameDay(previous, message) : !hasOlderMessages,
    });
    itemsByMessage.set(message, item);
    return item;
  });
}

/** Messages of one class have a similar height: each text class has twice the lines of the previous. */
export function getSizeClass({ body, attachment, localAttachment }: LocalMessage): string | number {
  const lineCount = body.split('\n').length + Math.floor(body.length / CHARACTERS_PER_LINE);
  return (attachment ?? localAttachment)?.kind ?? Math.floor(Math.log2(lineCount));
}
