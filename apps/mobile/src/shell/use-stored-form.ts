import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../services/context';

/**
 * Stores a form's input while `key` is set, and restores it if the app was killed meanwhile. Closing
 * the form deletes it. `schema` is that of the stored values, which may be invalid for the form.
 */
export function useStoredForm<Values extends FieldValues, Output>(
  { reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string | null,
  schema: z.ZodType<NoInfer<Values>>,
): void {
  const { database, capabilities } = useServices();
  useEffect(() => {
    if (key === null) return;
    const storageKey = `form:${key}`;
    let isStored = false;

    database.localStorage.get(storageKey).then(storedValues => {
      const values = schema.safeParse(storedValues).data;
      if (!values || isStored) return;
      isStored = true;
      reset(values, { keepDefaultValues: true });
    }, capabilities.reportError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        isStored = true;
        database.localStorage.set(storageKey, values).catch(capabilities.reportError);
      },
    });
    return () => {
      unsubscribe();
      if (isStored) database.localStorage.remove(storageKey).catch(capabilities.reportError);
    };
  }, [database, capabilities, reset, subscribe, key, schema]);
}
