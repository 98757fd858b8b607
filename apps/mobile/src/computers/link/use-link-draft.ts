import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import { useServices } from '../../services/context';
import type { LinkValues } from './link-values';

/** It omits the secret, which is never stored on a phone. */
const draftSchema = z
  .object({
    name: z.string(),
    endpoint: z.string(),
    region: z.string(),
    accessKeyId: z.string(),
    isMetricsEnabled: z.boolean(),
  })
  .partial();
type LinkDraft = z.infer<typeof draftSchema>;
const FIELD_NAMES = draftSchema.keyof().options;

/** Stores the open form, because the system may end the app while the owner fetches a token. */
export function useLinkDraft(form: UseFormReturn<LinkValues>, formId: string): void {
  const { database, capabilities } = useServices();
  const { reportError } = capabilities;

  useEffect(() => {
    const preference: Preference<LinkDraft> = {
      key: `linkDraft:${formId}`,
      schema: draftSchema,
      defaultValue: {},
    };
    const saveDraft = (draft: LinkDraft): void =>
      void writePreference(database, preference, draft).catch(reportError);

    readPreference(database, preference)
      .then(draft => {
        for (const name of FIELD_NAMES) {
          if (draft[name] !== undefined) form.setValue(name, draft[name], { shouldDirty: true });
        }
      })
      .catch(reportError);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const editedNames = FIELD_NAMES.filter(
          name => values[name] !== form.formState.defaultValues?.[name],
        );
        saveDraft(Object.fromEntries(editedNames.map(name => [name, values[name]])));
      },
    });
    return () => {
      unsubscribe();
      saveDraft({});
    };
  }, [database, reportError, form, formId]);
}
