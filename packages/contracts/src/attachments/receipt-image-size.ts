import { IMAGE_MAX_EDGE_PX } from './limits';

/** At `IMAGE_MAX_EDGE_PX`, an image with a higher ratio is too narrow for small print. */
export const LONG_IMAGE_MIN_ASPECT_RATIO = 2.5;
export const LONG_IMAGE_MAX_SIZE_PX = { width: 1280, height: 16_000 };

/** The limit on a receipt image's long edge. A long image keeps its width, and is split into pages. */
export function getReceiptImageMaxEdge({
  width,
  height,
}: {
  width: number;
  height: number;
}): number {
  const aspectRatio = height / width;
  if (aspectRatio <= LONG_IMAGE_MIN_ASPECT_RATIO) return IMAGE_MAX_EDGE_PX;
  return Math.min(
    Math.round(LONG_IMAGE_MAX_SIZE_PX.width * aspectRatio),
    LONG_IMAGE_MAX_SIZE_PX.height,
  );
}
