import type { AttachmentKind, AttachmentVariant } from '@wardroom/contracts/attachments';

/** An `Attachment` and a `LocalAttachment` both have this shape. */
export type AttachmentReference = { kind: AttachmentKind } & ({ id: string } | { localId: string });

/** A bare id stands for an uploaded image, such as an avatar or a receipt. */
export type AttachmentSource = AttachmentReference | string;

/** iOS loads an image or a video only from a path with a media extension. */
const EXTENSIONS: Record<AttachmentKind, string> = { image: 'jpg', video: 'mp4', document: 'bin' };

export function resolveSource(source: AttachmentSource): AttachmentReference {
  return typeof source === 'string' ? { id: source, kind: 'image' } : source;
}

export function getAttachmentDirectory(reference: { id: string } | { localId: string }): string {
  return 'localId' in reference ? `uploads/${reference.localId}` : `attachments/${reference.id}`;
}

export function getAttachmentPath(
  reference: AttachmentReference,
  variant: AttachmentVariant,
): string {
  const extension = EXTENSIONS[variant === 'thumbnail' ? 'image' : reference.kind];
  return `${getAttachmentDirectory(reference)}/${variant}.${extension}`;
}
