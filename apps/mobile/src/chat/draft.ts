import type { Database } from '@nozbe/watermelondb';
import { z } from 'zod';
import { localAttachmentSchema } from '../database/stored-attachment';
import { readPreference, writePreference, type Preference } from '../database/preferences';

const draftSchema = z.object({ text: z.string(), attachment: localAttachmentSchema.nullable() });
export type Draft = z.infer<typeof draftSchema>;

/** A conversation's draft has the conversation's id as its key. Empty drafts are left out. */
export type DraftsByKey = Record<string, Draft>;

export const EMPTY_DRAFT: Draft = { text: '', attachment: null };

const DRAFTS: Preference<DraftsByKey> = {
  key: 'drafts',
  schema: z.record(z.string(), draftSchema),
  defaultValue: {},
};

export function isEmptyDraft({ text, attachment }: Draft): boolean {
  return text.trim() === '' && attachment === null;
}

/** Puts a draft that could not be sent before whatever the user has typed since. */
export function mergeDrafts(unsentDraft: Draft, currentDraft = EMPTY_DRAFT): Draft {
  return {
    text: [unsentDraft.text, currentDraft.text].filter(Boolean).join('\n'),
    attachment: currentDraft.attachment ?? unsentDraft.attachment,
  };
}

export function readDrafts(database: Database): Promise<DraftsByKey> {
  return readPreference(database, DRAFTS);
}

/** Call it inside a database writer, because it rewrites the value that all drafts share. */
export async function writeDraft(
  database: Database,
  draftKey: string,
  draft: Draft,
): Promise<void> {
  const { [draftKey]: _previous, ...drafts } = await readDrafts(database);
  if (!isEmptyDraft(draft)) drafts[draftKey] = draft;
  await writePreference(database, DRAFTS, drafts);
}
