/** A temporary file. Copy it with `Files.importFile` to keep it. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** Upright dimensions, for a photo or a video. */
  width?: number;
  height?: number;
  durationSec?: number;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface MediaPicker {
  captureMedia(mediaType: 'photo' | 'video'): Promise<PickResult>;
  pickFromLibrary(mediaType: 'photo' | 'mixed'): Promise<PickResult>;
  pickDocument(): Promise<PickResult>;
}
