import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { ATTACHMENT_MAX_BYTES } from '@wardroom/contracts/attachments';
import type { PickedFile, PickResult } from '../../media-picker';
import { hasNativeErrorCode } from '../error-code';
import { convertUriToPath, getFileSize, isDirectory } from '../files/file-system';

/** The picked URI is readable only briefly, and its provider does not have to report a size. */
async function copyDocument({
  uri,
  name,
  type,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  const metadata = { name: name ?? 'document', mime: type ?? 'application/octet-stream' };
  // The caller rejects such a file by its size, so copying it would only fill the disk.
  if (size !== null && size > ATTACHMENT_MAX_BYTES) return { ...metadata, uri, sizeBytes: size };

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  // iOS returns a package, such as an .rtfd document, as a directory, which cannot be uploaded.
  if (copy.status === 'error' || (await isDirectory(convertUriToPath(copy.localUri))))
    return { ...metadata, uri, sizeBytes: size ?? 0, isUnreadable: true };
  const sizeBytes = await getFileSize(convertUriToPath(copy.localUri));
  return { ...metadata, uri: copy.localUri, sizeBytes };
}

export async function pickDocuments(fileType: 'any' | 'pdfOrImage'): Promise<PickResult> {
  try {
    const documents = await pick({
      allowMultiSelection: true,
      type: fileType === 'any' ? [types.allFiles] : [types.pdf, types.images],
    });
    return { status: 'picked', files: await Promise.all(documents.map(copyDocument)) };
  } catch (error) {
    if (hasNativeErrorCode(error, [errorCodes.OPERATION_CANCELED])) return { status: 'cancelled' };
    if (hasNativeErrorCode(error, [errorCodes.UNABLE_TO_OPEN_FILE_TYPE]))
      return { status: 'unavailable' };
    throw error;
  }
}
