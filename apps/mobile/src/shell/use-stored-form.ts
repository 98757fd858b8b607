import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../services/context';

interface StoredFormOptions {
  /** For a form that edits saved data: a restored field would revert another device's change. */
  storesOnlyChanges?: boolean;
}

function getChangedValues(values: FieldValues, defaultValues: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== defaultValues[name]),
  );
}

/**
 * Stores a form's input while `key` is set, and restores it if the app was killed meanwhile. Closing
 * the form deletes it. `schema` is that of the stored values, which may be invalid for the form.
 * A field that it omits is never stored.
 */
export function useStoredForm<Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string | null,
  schema: z.ZodType<Partial<NoInfer<Values>>>,
  { storesOnlyChanges }: StoredFormOptions = {},
): void {
  const { database, session, capabilities } = useServices();
  useEffect(() => {
    if (key === null) return;
    const storageKey = `form:${key}`;
    let isStored = false;

    database.localStorage.get(storageKey).then(storedValues => {
      if (storedValues === undefined || isStored) return;
      isStored = true;
      const values = schema.safeParse(storedValues).data;
      if (values) reset({ ...getValues(), ...values }, { keepDefaultValues: true });
    }, capabilities.reportError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        isStored = true;
        const storedValues = storesOnlyChanges ? getChangedValues(values, defaultValues) : values;
        database.localStorage
          .set(storageKey, schema.safeParse(storedValues).data ?? {})
          .catch(capabilities.reportError);
      },
    });
    return () => {
      unsubscribe();
      // In another status, the whole app is unmounting or sign-out is resetting the database.
      if (isStored && session.state.getValue().status === 'signedIn')
        database.localStorage.remove(storageKey).catch(capabilities.reportError);
    };
  }, [
    database,
    session,
    capabilities,
    getValues,
    reset,
    subscribe,
    key,
    schema,
    storesOnlyChanges,
  ]);
}
