import type { IconGlyph } from '@wardroom/design';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

const ICONS_BY_EXTENSION: [RegExp, IconGlyph][] = [
  [/\.(csv|tsv|xlsx?|ods|numbers)$/i, FileSpreadsheet],
  [/\.(zip|tar|t?gz|7z|rar)$/i, FileArchive],
  [/\.(jpe?g|png|gif|webp|heic|tiff?|svg|psd|exr)$/i, FileImage],
  [/\.(mp4|mov|mkv|webm|avi)$/i, FilePlay],
  [/\.(mp3|m4a|wav|flac|ogg|aac)$/i, FileMusic],
];

export function getDocumentIcon(fileName: string): IconGlyph {
  return ICONS_BY_EXTENSION.find(([pattern]) => pattern.test(fileName))?.[1] ?? FileText;
}
