import type { Database } from '@nozbe/watermelondb';
import { isBlankText } from '@wardroom/contracts/common';
import { z } from 'zod';
import { localAttachmentSchema } from '../database/stored-attachment';
import { readPreference, writePreference, type Preference } from '../database/preferences';

const editSchema = z.object({
  localId: z.string(),
  serverId: z.string(),
  initialText: z.string().optional(),
  text: z.string(),
  isCaption: z.boolean(),
});
export type DraftEdit = z.infer<typeof editSchema>;

const draftSchema = z
  .object({
    text: z.string(),
    attachments: z.array(localAttachmentSchema).default([]),
    /** The server id of the quoted message. */
    replyToId: z.string().optional(),
    /** While it is set, the composer shows it instead of the other fields. */
    edit: editSchema.optional(),
    /** Release 1.0.0 stored one file. */
    attachment: localAttachmentSchema.nullish(),
  })
  .transform(({ attachment, ...draft }) =>
    attachment ? { ...draft, attachments: [attachment] } : draft,
  );
export type Draft = z.infer<typeof draftSchema>;

/** A conversation's draft has the conversation's id as its key. Empty drafts are left out. */
export type DraftsByKey = Record<string, Draft>;

export const EMPTY_DRAFT: Draft = { text: '', attachments: [] };

const DRAFTS: Preference<DraftsByKey> = {
  key: 'drafts',
  schema: z.record(z.string(), draftSchema),
  defaultValue: {},
};

/** The text as it is sent. It is empty when no character is visible. */
export function getDraftBody(text: string): string {
  return isBlankText(text) ? '' : text.trim();
}

export function isEmptyDraft({ text, attachments }: Draft): boolean {
  return isBlankText(text) && attachments.length === 0;
}

/** Puts a draft that could not be sent before whatever the user has typed since. */
export function mergeDrafts(unsentDraft: Draft, currentDraft = EMPTY_DRAFT): Draft {
  return {
    ...currentDraft,
    text: [unsentDraft.text, currentDraft.text].filter(Boolean).join('\n'),
    attachments: [...unsentDraft.attachments, ...currentDraft.attachments],
    replyToId: currentDraft.replyToId ?? unsentDraft.replyToId,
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
  if (!isEmptyDraft(draft) || draft.edit) drafts[draftKey] = draft;
  await writePreference(database, DRAFTS, drafts);
}

/** An unsaved edit holds its message's text, so it ends when the message is erased. Call it inside a writer. */
export async function discardEdit(
  database: Database,
  draftKey: string,
  erasedLocalIds: string[],
): Promise<void> {
  const draft = (await readDrafts(database))[draftKey];
  if (draft?.edit && erasedLocalIds.includes(draft.edit.localId))
    await writeDraft(database, draftKey, { ...draft, edit: undefined });
}
