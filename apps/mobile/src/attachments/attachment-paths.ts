import {
  GIF_MIME,
  type AttachmentKind,
  type AttachmentVariant,
} from '@wardroom/contracts/attachments';

/** An `Attachment` and a `LocalAttachment` both have this shape. */
export type AttachmentReference = { kind: AttachmentKind; mime?: string } & (
  { id: string } | { localId: string }
);

/** A bare id stands for an uploaded image, such as an avatar or a receipt. */
export type AttachmentSource = AttachmentReference | string;

export const CACHE_DIRECTORY = 'attachments';

/** iOS loads an image or a video, and animates a GIF, only from a path with the matching extension. */
const EXTENSIONS: Record<AttachmentKind, string> = { image: 'jpg', video: 'mp4', document: 'bin' };

export function resolveSource(source: AttachmentSource): AttachmentReference {
  return typeof source === 'string' ? { id: source, kind: 'image' } : source;
}

export function getAttachmentDirectory(reference: { id: string } | { localId: string }): string {
  return 'localId' in reference
    ? `uploads/${reference.localId}`
    : `${CACHE_DIRECTORY}/${reference.id}`;
}

function getExtension({ kind, mime }: AttachmentReference, variant: AttachmentVariant): string {
  if (variant === 'thumbnail') return EXTENSIONS.image;
  return kind === 'image' && mime === GIF_MIME ? 'gif' : EXTENSIONS[kind];
}

export function getAttachmentPath(
  reference: AttachmentReference,
  variant: AttachmentVariant,
): string {
  return `${getAttachmentDirectory(reference)}/${variant}.${getExtension(reference, variant)}`;
}
