import type { Database } from '@nozbe/watermelondb';
import { useEffect } from 'react';
import { z } from 'zod';
import { prependToDraft, useChatEngine } from '../chat';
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
export function useRestoreUnsentQuestion(): void {
  const engine = useChatEngine();
  useEffect(() => {
    const { database, capabilities } = engine.services;
    async function restoreQuestion(): Promise<void> {
      const text = await readPreference(database, UNSENT_QUESTION);
      if (!text) return;
      await prependToDraft(engine, ASSISTANT_DRAFT_KEY, { text });
      await writePreference(database, UNSENT_QUESTION, '');
    }
    restoreQuestion().catch(capabilities.reportError);
  }, [engine]);
}
