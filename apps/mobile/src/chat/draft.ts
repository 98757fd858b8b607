import { z } from 'zod';
import { localAttachmentSchema } from '../attachments/local-attachment';
import type { Preference } from '../database/preferences';

const draftSchema = z.object({ text: z.string(), attachment: localAttachmentSchema.nullable() });
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', attachment: null };

export function getDraftPreference(draftKey: string): Preference<Draft> {
  return { key: `draft.${draftKey}`, schema: draftSchema, defaultValue: EMPTY_DRAFT };
}
