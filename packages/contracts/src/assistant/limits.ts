import { MINUTE_MS } from '../common';

export const ASSISTANT_MESSAGES_PER_DAY = 50;
/** Also counts requests that ended without text, which the model's provider may still bill. */
export const MODEL_REQUESTS_PER_DAY = 10 * ASSISTANT_MESSAGES_PER_DAY;
export const ASSISTANT_REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
/** A reply is truncated at this many UTF-16 code units. */
export const ASSISTANT_REPLY_MAX_LENGTH = 16_000;
/** The model gets the newest messages that fit both limits, the question included. */
export const ASSISTANT_HISTORY_MAX_MESSAGE_COUNT = 20;
export const ASSISTANT_HISTORY_MAX_LENGTH = 24_000;
/** A task gets at most this many of a conversation's newest messages, within the length above. */
export const AI_TASK_MAX_MESSAGE_COUNTS = { summarize: 300, draft_reply: 20, translate: 1 };
