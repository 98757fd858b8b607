import { useCallback, useEffect, useState } from 'react';
import { EMPTY_DRAFT, readDrafts, writeDraft, type Draft, type DraftsByKey } from '../draft';
import { runInBackground, runWriter } from '../engine/context';
import { useChatEngine } from '../use-chat-engine';

/** Component state that is also stored, so that it survives leaving the screen and a restart. */
export function useDraft(draftKey: string): [Draft, (fields: Partial<Draft>) => void] {
  const engine = useChatEngine();
  const { database } = engine.services;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    const restoreDraft = (drafts: DraftsByKey): void =>
      setDraft(typed => typed ?? drafts[draftKey]);
    runInBackground(engine, readDrafts(database).then(restoreDraft));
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

  return [draft ?? EMPTY_DRAFT, updateDraft];
}
