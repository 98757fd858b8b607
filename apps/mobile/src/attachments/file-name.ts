import { DateTime } from 'luxon';

export function getFileExtension(fileName: string): string | undefined {
  return /\.(\w{1,5})$/.exec(fileName)?.[1];
}

/** `photo-2027-01-08-094100.jpg`, because the image picker names its files with a UUID. */
export function createMediaFileName(kind: 'image' | 'video', pickedName: string): string {
  const prefix = kind === 'image' ? 'photo' : 'video';
  const baseName = `${prefix}-${DateTime.now().toFormat('yyyy-MM-dd-HHmmss')}`;
  const extension = getFileExtension(pickedName);
  return extension ? `${baseName}.${extension}` : baseName;
}
