import { z } from 'zod';
import { idSchema } from '../common';

export const ATTACHMENT_KINDS = ['image', 'video', 'document'] as const;
export const attachmentKindSchema = z.enum(ATTACHMENT_KINDS);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const ATTACHMENT_PURPOSES = ['message', 'avatar', 'receipt'] as const;
export const attachmentPurposeSchema = z.enum(ATTACHMENT_PURPOSES);
export type AttachmentPurpose = z.infer<typeof attachmentPurposeSchema>;

/** `thumbnail` is a small JPEG: a reduced copy of an image, or the poster of a video. */
export const ATTACHMENT_VARIANTS = ['original', 'thumbnail'] as const;
export const attachmentVariantSchema = z.enum(ATTACHMENT_VARIANTS);
export type AttachmentVariant = z.infer<typeof attachmentVariantSchema>;

/** Every stored image and thumbnail has this type, except the original of an animated GIF. */
export const IMAGE_MIME = 'image/jpeg';
export const GIF_MIME = 'image/gif';
export const PDF_MIME = 'application/pdf';

export const attachmentSchema = z.object({
  id: idSchema,
  kind: attachmentKindSchema,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  /** Upright dimensions in pixels. Null for a document, and for a video that reported none. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSec: z.int().nullable(),
  hasThumbnail: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
