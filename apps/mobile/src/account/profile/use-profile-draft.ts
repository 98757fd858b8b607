import type { Profile } from '@wardroom/contracts/account';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import { useServices } from '../../services/context';

/** Holds only the changed fields. */
const PROFILE_DRAFT: Preference<Partial<Profile>> = {
  key: 'profileDraft',
  schema: z.object({ displayName: z.string(), avatarId: z.string().nullable() }).partial(),
  defaultValue: {},
};

/** Restores the input after the system has ended the app, as Android can while the camera is open. */
export function useProfileDraft({ setValue, subscribe, formState }: UseFormReturn<Profile>): void {
  const { database, session, capabilities } = useServices();
  const { reportError } = capabilities;
  const { displayName, avatarId } = formState.defaultValues ?? {};

  useEffect(() => {
    readPreference(database, PROFILE_DRAFT).then(draft => {
      if (draft.displayName !== undefined)
        setValue('displayName', draft.displayName, { shouldDirty: true });
      if (draft.avatarId !== undefined) setValue('avatarId', draft.avatarId, { shouldDirty: true });
    }, reportError);
  }, [database, setValue, reportError]);

  useEffect(() => {
    function saveDraft(draft: Partial<Profile>): void {
      if (session.state.getValue().status === 'signedIn')
        writePreference(database, PROFILE_DRAFT, draft).catch(reportError);
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        saveDraft({
          ...(values.displayName !== displayName && { displayName: values.displayName }),
          ...(values.avatarId !== avatarId && { avatarId: values.avatarId }),
        }),
    });
    // The form unmounts after a save or a discard.
    return () => {
      unsubscribe();
      saveDraft({});
    };
  }, [database, session, subscribe, reportError, displayName, avatarId]);
}
