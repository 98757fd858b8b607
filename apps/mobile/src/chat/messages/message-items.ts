import { replaceEqualDeep } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardroom/contracts/common';
import type { LocalMessage } from '../local-message';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;
const CHARACTERS_PER_LINE = 32;

/** A group is a run of one sender's messages that are close in time. */
export interface GroupedMessage {
  message: LocalMessage;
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
    later.createdAtMs - earlier.createdAtMs <= MAX_GROUP_GAP_MS &&
    isSameDay(earlier, later)
  );
}

const itemsByMessage = new WeakMap<LocalMessage, MessageItem>();

/** An unchanged item keeps its identity, so that FlashList skips its cell. */
export function buildMessageItems(
  messages: LocalMessage[],
  hasOlderMessages: boolean,
): MessageItem[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const item = replaceEqualDeep(itemsByMessage.get(message), {
      message,
      isFirstInGroup: !isSameGroup(previous, message),
      isLastInGroup: !isSameGroup(message, messages[index + 1]),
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
