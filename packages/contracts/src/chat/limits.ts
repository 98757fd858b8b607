import { MINUTE_MS, SECOND_MS } from '../common';

export const MESSAGE_MAX_LENGTH = 4000;
/** How long a sender can edit a message, or delete it for everyone. */
export const MESSAGE_CHANGE_WINDOW_MS = 15 * MINUTE_MS;
export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '🙏', '👏'] as const;
export const MESSAGE_EXPIRY_DAYS = [1, 7, 30] as const;
/** A client sends `typing` at most this often. */
export const TYPING_INTERVAL_MS = 4 * SECOND_MS;
/** A typing indicator ends this long after the last `conversation.typing`. */
export const TYPING_TIMEOUT_MS = 6 * SECOND_MS;
export const GROUP_NAME_LENGTH = { min: 1, max: 60 };
/** Includes the creator. */
export const GROUP_MAX_MEMBER_COUNT = 256;
/** Counts the existing groups that the user created, so that no one else can use it up. */
export const GROUPS_PER_USER = 500;
/** The server stops counting a conversation's unread messages here. */
export const MAX_UNREAD_COUNT = 999;

export const CONVERSATION_PAGE_SIZE = 50;
export const VERSION_PAGE_SIZE = 150;
export const HISTORY_PAGE_SIZE = 50;
export const CHANGE_PAGE_SIZE = 500;
