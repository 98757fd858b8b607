import { useCallback, useEffect, useState } from 'react';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { LocalAttachment } from '../../database/stored-attachment';
import {
  EMPTY_DRAFT,
  mergeDrafts,
  readDrafts,
  writeDraft,
  type Draft,
  type DraftsByKey,
} from '../draft';
import { runInBackground, runWriter } from '../engine/context';
import { useChatEngine } from '../use-chat-engine';

interface DraftState {
  draft: Draft;
  updateDraft: (fields: Partial<Draft>) => void;
  addAttachments: (attachments: LocalAttachment[]) => void;
  removeAttachment: (attachment: LocalAttachment) => void;
  restoreDraft: (unsentDraft: Draft) => void;
}

/** Component state that is also stored, so that it survives leaving the screen and a restart. */
export function useDraft(draftKey: string): DraftState {
  const engine = useChatEngine();
  const { database } = engine.services;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    const loadDraft = (drafts: DraftsByKey): void => setDraft(typed => typed ?? drafts[draftKey]);
    runInBackground(engine, readDrafts(database).then(loadDraft));
  }, [engine, database, draftKey]);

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
    const saveDraft = async (): Promise<void> => {
      const drafts = await readDrafts(database);
      await writeDraft(database, draftKey, mergeDrafts(unsentDraft, drafts[draftKey]));
    };
    runInBackground(engine, runWriter(engine, saveDraft));
  }

  return {
    draft: draft ?? EMPTY_DRAFT,
    updateDraft,
    addAttachments,
    removeAttachment,
    restoreDraft,
  };
}
