import type { PickedFile } from './media-picker';

export interface MediaCompressor {
  /** Resolves to the upright size in pixels, which the document picker does not report. */
  measureImage(file: PickedFile): Promise<{ width: number; height: number }>;
  /**
   * Resolves to an upright JPEG whose long edge is at most `maxEdgePx`, with its EXIF data. Android
   * resolves to the source when the JPEG would have more bytes. Rejects an undecodable image.
   */
  compressImage(file: PickedFile, maxEdgePx: number): Promise<PickedFile>;
  /** Resolves to an MP4 of at most 720p. `fraction` runs from 0 to 1. */
  compressVideo(
    file: PickedFile,
    signal?: AbortSignal,
    onProgress?: (fraction: number) => void,
  ): Promise<PickedFile>;
  /** Resolves to a JPEG of the video's first frame. */
  createVideoThumbnail(file: PickedFile): Promise<PickedFile>;
}
