import type { Database } from '@nozbe/watermelondb';
import type { ReceiptDetails } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import type { Preference } from '../database/preferences';
import { storedCategorySchema } from '../database/receipts/receipt-record';

/** The fields of a receipt's form that differ from the stored receipt. */
export type FormChanges = Partial<ReceiptDetails>;

const storedChangesSchema = z
  .object({
    category: storedCategorySchema,
    items: z.array(z.object({ description: z.string(), quantity: z.string(), amount: z.string() })),
  })
  .partial()
  .catchall(z.string());

/** Keeps what the user typed through a restart of the app, and through Skip. */
export function getUnsavedChangesPreference(receiptId: string): Preference<FormChanges> {
  return {
    key: `receipts.unsavedChanges.${receiptId}`,
    schema: storedChangesSchema,
    defaultValue: {},
  };
}

export function deleteUnsavedChanges(database: Database, receiptId: string): Promise<void> {
  return database.localStorage.remove(getUnsavedChangesPreference(receiptId).key);
}
