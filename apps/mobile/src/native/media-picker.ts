/** A temporary file. Copy it with `Files.importFile` to keep it. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** Upright for a photo and a compressed video. A picked video's can be swapped on iOS. */
  width?: number;
  height?: number;
  durationSec?: number;
  /** The picker could not copy it, as with a cloud file while offline. */
  isUnreadable?: boolean;
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface MediaPicker {
  captureMedia(mediaType: 'photo' | 'video'): Promise<PickResult>;
  pickFromLibrary(mediaType: 'photo' | 'mixed', maxCount: number): Promise<PickResult>;
  /** The system's picker cannot limit the number of files. */
  pickDocuments(fileType: 'any' | 'pdfOrImage'): Promise<PickResult>;
}
