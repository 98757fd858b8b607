import { attachmentSchema } from '@wardroom/contracts/attachments';
import { idSchema } from '@wardroom/contracts/common';
import type { z } from 'zod';

/** A picked, size-checked and compressed file in app storage that has not been uploaded. */
export const localAttachmentSchema = attachmentSchema
  .omit({ id: true })
  .extend({ localId: idSchema });
export type LocalAttachment = z.infer<typeof localAttachmentSchema>;
