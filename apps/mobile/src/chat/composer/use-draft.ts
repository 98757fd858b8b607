import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { LocalAttachment } from '../../database/stored-attachment';
import { useChatEngine } from '../ChatProvider';
import { EMPTY_DRAFT, mergeDrafts, readDrafts, writeDraft, type Draft } from '../draft';
import { runInBackground, runWriter, type ChatContext } from '../engine/context';

interface DraftState {
  draft: Draft;
  updateDraft: (fields: Partial<Draft>) => void;
  addAttachments: (attachments: LocalAttachment[]) => void;
  removeAttachment: (attachment: LocalAttachment) => void;
  restoreDraft: (unsentDraft: Draft) => void;
}

/** Puts `fields` before whatever the stored draft holds. */
export function prependToDraft(
  context: ChatContext,
  draftKey: string,
  fields: Partial<Draft>,
): Promise<void> {
  const { database } = context.services;
  return runWriter(context, async () => {
    const drafts = await readDrafts(database);
    await writeDraft(
      database,
      draftKey,
      mergeDrafts({ ...EMPTY_DRAFT, ...fields }, drafts[draftKey]),
    );
  });
}

/** Component state that is also stored, so that it survives leaving the screen and a restart. */
export function useDraft(draftKey: string): DraftState {
  const engine = useChatEngine();
  const { database } = engine.services;
  const [draft, setDraft] = useState<Draft>();
  const isFocused = useIsFocused();

  const loadDraft = useEffectEvent(async () => {
    const drafts = await database.read(() => readDrafts(database));
    // A quote without text is not stored.
    const storedDraft =
      drafts[draftKey] ?? (draft && { ...EMPTY_DRAFT, replyToId: draft.replyToId });
    setDraft(current => (current === draft ? storedDraft : current));
  });

  // A search result opens a second screen of the conversation, which can change the stored draft.
  useEffect(() => {
    if (isFocused) runInBackground(engine, loadDraft());
  }, [engine, isFocused]);

  useEffect(() => {
    if (!draft) return;
    const saveDraft = (): Promise<void> => writeDraft(database, draftKey, draft);
    runInBackground(engine, runWriter(engine, saveDraft));
  }, [engine, database, draftKey, draft]);

  const updateDraft = useCallback(
    (fields: Partial<Draft>) => setDraft(current => ({ ...EMPTY_DRAFT, ...current, ...fields })),
    [],
  );

  const addAttachments = useCallback(
    (attachments: LocalAttachment[]) =>
      setDraft((current = EMPTY_DRAFT) => ({
        ...current,
        attachments: [...current.attachments, ...attachments],
      })),
    [],
  );

  function removeAttachment(attachment: LocalAttachment): void {
    updateDraft({ attachments: draft?.attachments.filter(other => other !== attachment) ?? [] });
    runInBackground(engine, deleteLocalAttachment(engine.services, attachment));
  }

  function restoreDraft(unsentDraft: Draft): void {
    setDraft(current => mergeDrafts(unsentDraft, current));
    // The state is not saved if the user has left the screen during the send.
    runInBackground(engine, prependToDraft(engine, draftKey, unsentDraft));
  }

  return {
    draft: draft ?? EMPTY_DRAFT,
    updateDraft,
    addAttachments,
    removeAttachment,
    restoreDraft,
  };
}
