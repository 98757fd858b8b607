import type { Database } from '@nozbe/watermelondb';
import { z } from 'zod';

/** A small value in the local database. Sign-out clears it with the rest. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineSwitchPreference(key: string, defaultValue: boolean): Preference<boolean> {
  return { key, schema: z.boolean(), defaultValue };
}

export async function readPreference<Value>(
  database: Database,
  { key, schema, defaultValue }: Preference<Value>,
): Promise<Value> {
  const storedValue: unknown = await database.localStorage.get(key);
  return storedValue === undefined ? defaultValue : schema.parse(storedValue);
}

export function writePreference<Value>(
  database: Database,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  return database.localStorage.set(key, value);
}
