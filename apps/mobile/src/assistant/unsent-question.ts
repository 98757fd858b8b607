import type { Database } from '@nozbe/watermelondb';
import { z } from 'zod';
import { prependToDraft, type ChatContext } from '../chat';
import { readPreference, writePreference, type Preference } from '../database/preferences';

export const ASSISTANT_DRAFT_KEY = 'assistant';

/** A question that has left the composer, and awaits the user's consent or the server's ack. */
const UNSENT_QUESTION: Preference<string> = {
  key: 'unsentQuestion',
  schema: z.string(),
  defaultValue: '',
};

/** Stores `body` until `sendQuestion` settles, so that it survives if the app is killed. */
export async function keepQuestionWhileSending(
  database: Database,
  body: string,
  sendQuestion: () => Promise<boolean>,
): Promise<boolean> {
  const write = writePreference(database, UNSENT_QUESTION, body);
  try {
    return await sendQuestion();
  } finally {
    await write;
    await writePreference(database, UNSENT_QUESTION, '');
  }
}

/** Returns to the composer the question that was being sent when the app was killed. */
export async function restoreUnsentQuestion(context: ChatContext): Promise<void> {
  const { database } = context.services;
  const text = await readPreference(database, UNSENT_QUESTION);
  if (!text) return;
  await prependToDraft(context, ASSISTANT_DRAFT_KEY, { text });
  await writePreference(database, UNSENT_QUESTION, '');
}
