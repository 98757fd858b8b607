import type { Attachment } from '@wardroom/contracts/attachments';

export const CONTENT_MAX_WIDTH = 240;
const THUMBNAIL_MAX_HEIGHT = 280;
const ASPECT_RATIO = { min: 0.6, max: 2, unknown: 16 / 9 };

/** Known before the file loads, so that the list never shifts. An extreme shape is cropped. */
export function getThumbnailSize({ width, height }: Pick<Attachment, 'width' | 'height'>): {
  width: number;
  height: number;
} {
  const sourceRatio = width && height ? width / height : ASPECT_RATIO.unknown;
  const aspectRatio = Math.min(Math.max(sourceRatio, ASPECT_RATIO.min), ASPECT_RATIO.max);
  const thumbnailWidth = Math.min(CONTENT_MAX_WIDTH, THUMBNAIL_MAX_HEIGHT * aspectRatio);
  return { width: Math.round(thumbnailWidth), height: Math.round(thumbnailWidth / aspectRatio) };
}
