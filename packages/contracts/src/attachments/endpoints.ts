import { z } from 'zod';
import { createSingleLineSchema, defineEndpoint, idSchema, timestampSchema } from '../common';
import {
  attachmentKindSchema,
  attachmentPurposeSchema,
  attachmentSchema,
  attachmentVariantSchema,
} from './attachment';
import { ATTACHMENT_NAME_LENGTH } from './limits';

const KINDS_BY_PURPOSE = {
  message: ['image', 'video', 'document'],
  avatar: ['image'],
  receipt: ['image', 'document'],
};

const attachmentParamsSchema = z.object({ attachmentId: idSchema });

const urlSignatureSchema = z.object({ expires: z.string(), signature: z.string() });
export type UrlSignature = z.infer<typeof urlSignatureSchema>;

const signedUrlSchema = z.string().describe("A path and query, relative to the server's address");

const uploadRequestSchema = z
  .object({
    purpose: attachmentPurposeSchema,
    /** An image is re-encoded. A document is stored unchanged, even when its bytes are an image. */
    kind: attachmentKindSchema,
    name: createSingleLineSchema(ATTACHMENT_NAME_LENGTH),
    /** The exact size of the upload. Above `ATTACHMENT_MAX_BYTES` the server returns 413. */
    sizeBytes: z.int().nonnegative(),
    /** These three apply to a video, which the server does not decode. */
    width: z.int32().positive().nullish(),
    height: z.int32().positive().nullish(),
    durationSec: z.int32().nonnegative().nullish(),
  })
  .refine(({ purpose, kind }) => KINDS_BY_PURPOSE[purpose].includes(kind), {
    path: ['kind'],
    error: 'must be image for an avatar, and image or document for a receipt',
  });
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

const uploadTargetSchema = z.object({
  id: idSchema,
  uploadUrl: signedUrlSchema,
  /** Null unless `kind` is `video`. */
  posterUploadUrl: signedUrlSchema.nullable(),
});
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

const attachmentLinkSchema = z.object({ url: signedUrlSchema, expiresAt: timestampSchema });
export type AttachmentLink = z.infer<typeof attachmentLinkSchema>;

export const createAttachmentEndpoint = defineEndpoint({
  method: 'post',
  path: '/attachments',
  summary: 'Create an attachment and get its upload URL',
  body: uploadRequestSchema,
  response: uploadTargetSchema,
});

export const uploadAttachmentEndpoint = defineEndpoint({
  method: 'put',
  path: '/attachments/{attachmentId}/content',
  summary: "Upload an attachment's bytes as the request body. A signed URL allows one attempt.",
  isPublic: true,
  params: attachmentParamsSchema,
  query: urlSignatureSchema,
  response: attachmentSchema,
});

export const uploadPosterEndpoint = defineEndpoint({
  method: 'put',
  path: '/attachments/{attachmentId}/poster',
  summary: "Upload a video's poster image as the request body, before the video",
  isPublic: true,
  params: attachmentParamsSchema,
  query: urlSignatureSchema,
});

export const getAttachmentLinkEndpoint = defineEndpoint({
  method: 'get',
  path: '/attachments/{attachmentId}/link',
  summary: 'Get a signed download link that is valid for 15 minutes',
  params: attachmentParamsSchema,
  query: z.object({ variant: attachmentVariantSchema.default('original') }),
  response: attachmentLinkSchema,
});

export const downloadAttachmentEndpoint = defineEndpoint({
  method: 'get',
  path: '/attachments/{attachmentId}/content/{variant}',
  summary: 'Download an attachment through a signed link, while its user can still see it',
  isPublic: true,
  params: attachmentParamsSchema.extend({ variant: attachmentVariantSchema }),
  query: urlSignatureSchema.extend({ userId: idSchema }),
});
