import { MINUTE_MS } from '../common';

export const ASSISTANT_MESSAGES_PER_DAY = 50;
export const ASSISTANT_REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
/** A reply is truncated at this many UTF-16 code units. */
export const ASSISTANT_REPLY_MAX_LENGTH = 16_000;
/** The model gets the newest messages that fit both limits, the question included. */
export const ASSISTANT_HISTORY_MAX_MESSAGE_COUNT = 20;
export const ASSISTANT_HISTORY_MAX_LENGTH = 24_000;
