import { z } from 'zod';

const fileSchema = z.object({
  kind: z.enum(['image', 'video', 'document']),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  hasThumbnail: z.boolean(),
});

/** An uploaded file, as a stored record holds it. */
export const storedAttachmentSchema = z.object({ id: z.string(), ...fileSchema.shape });

/** A picked, size-checked and compressed file in app storage that has not been uploaded. */
export const localAttachmentSchema = fileSchema.extend({ localId: z.string() });
export type LocalAttachment = z.infer<typeof localAttachmentSchema>;
