import { useEffect, useState } from 'react';
import { readPreference, writePreference } from '../../database/preferences';
import { EMPTY_DRAFT, getDraftPreference, type Draft } from '../draft';
import { runInBackground, runWriter } from '../engine/context';
import { useChatEngine } from '../use-chat-engine';

/** Component state that is also stored, so that it survives leaving the screen and a restart. */
export function useDraft(draftKey: string): [Draft, (fields: Partial<Draft>) => void] {
  const engine = useChatEngine();
  const { database } = engine.services;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    const restoreDraft = (stored: Draft): void => setDraft(typed => typed ?? stored);
    runInBackground(
      engine,
      readPreference(database, getDraftPreference(draftKey)).then(restoreDraft),
    );
  }, [engine, database, draftKey]);

  useEffect(() => {
    if (!draft) return;
    const saveDraft = (): Promise<void> =>
      writePreference(database, getDraftPreference(draftKey), draft);
    runInBackground(engine, runWriter(engine, saveDraft));
  }, [engine, database, draftKey, draft]);

  function updateDraft(fields: Partial<Draft>): void {
    setDraft(current => ({ ...EMPTY_DRAFT, ...current, ...fields }));
  }

  return [draft ?? EMPTY_DRAFT, updateDraft];
}
