import { ATTACHMENT_MAX_BYTES, type AttachmentKind } from '@wardroom/contracts/attachments';
import type { LocalAttachment } from '../../database/stored-attachment';
import type { MediaPicker, PickedFile, PickResult } from '../../native/media-picker';
import type { Services } from '../../services/services';
import { deleteLocalAttachment } from '../attachment-cache';
import { prepareAttachment, type AcceptedMedia } from './prepare-attachment';

export type MediaSource = 'photoCamera' | 'videoCamera' | 'library' | 'files';

export interface PickFailure {
  reason: 'cameraDenied' | 'cameraUnavailable' | 'tooLarge' | 'tooMany' | 'unreadable';
  /** The source to offer next. */
  nextSource: MediaSource;
  /** The files that were not added. */
  files: (PickedFile & { kind: AttachmentKind })[];
}

export interface PickProgress {
  /** From 0 to 1, over all files. */
  fraction: number;
  fileCount: number;
}

/** A file that fails does not affect the others. */
interface PickOutcome {
  attachments: LocalAttachment[];
  /** One entry for each reason. */
  failures: PickFailure[];
}

interface PickOptions {
  source: MediaSource;
  accepts: AcceptedMedia;
  maxCount: number;
  signal: AbortSignal;
  /** Called for a video, and for several files. */
  onProgress: (progress: PickProgress) => void;
}

function launchPicker(
  picker: MediaPicker,
  { source, accepts, maxCount }: PickOptions,
): Promise<PickResult> {
  switch (source) {
    case 'photoCamera':
      return picker.captureMedia('photo');
    case 'videoCamera':
      return picker.captureMedia('video');
    case 'library':
      return picker.pickFromLibrary(accepts === 'any' ? 'mixed' : 'photo', maxCount);
    case 'files':
      return picker.pickDocuments(accepts === 'any' ? 'any' : 'pdfOrImage');
  }
}

/** In a chat, a photo or a video that is chosen as a file is sent unchanged. */
function getAttachmentKind({ mime }: PickedFile, { source, accepts }: PickOptions): AttachmentKind {
  if (source !== 'files') return accepts === 'any' && mime.startsWith('video/') ? 'video' : 'image';
  return accepts === 'receipt' && mime.startsWith('image/') ? 'image' : 'document';
}

function createPickerFailure(status: 'denied' | 'unavailable', source: MediaSource): PickFailure {
  if (source === 'library' || source === 'files') {
    return { reason: 'unreadable', nextSource: source, files: [] };
  }
  const reason = status === 'denied' ? 'cameraDenied' : 'cameraUnavailable';
  return { reason, nextSource: 'library', files: [] };
}

async function acceptFiles(
  services: Services,
  files: PickedFile[],
  options: PickOptions,
): Promise<PickOutcome> {
  const { source, accepts, maxCount, signal } = options;
  const attachments: LocalAttachment[] = [];
  const failures: PickFailure[] = [];

  function rejectFile(file: PickFailure['files'][number], reason: PickFailure['reason']): void {
    const failure = failures.find(candidate => candidate.reason === reason);
    if (failure) failure.files.push(file);
    else failures.push({ reason, nextSource: source, files: [file] });
  }

  async function acceptFile(pickedFile: PickedFile, index: number): Promise<void> {
    const file = { ...pickedFile, kind: getAttachmentKind(pickedFile, options) };
    if (attachments.length === maxCount) return rejectFile(file, 'tooMany');
    if (file.isUnreadable) return rejectFile(file, 'unreadable');
    // A recording exists nowhere else. Its length is limited instead, so that it fits once compressed.
    if (file.sizeBytes > ATTACHMENT_MAX_BYTES && source !== 'videoCamera') {
      return rejectFile(file, 'tooLarge');
    }
    const onProgress = (fraction: number): void =>
      options.onProgress({ fraction: (index + fraction) / files.length, fileCount: files.length });
    if (files.length > 1) onProgress(0);
    try {
      attachments.push(
        await prepareAttachment(services, pickedFile, file.kind, { accepts, signal, onProgress }),
      );
    } catch {
      rejectFile(file, 'unreadable');
    }
  }

  for (const [index, file] of files.entries()) {
    if (!signal.aborted) await acceptFile(file, index);
  }
  if (!signal.aborted) return { attachments, failures };
  await Promise.all(attachments.map(attachment => deleteLocalAttachment(services, attachment)));
  return { attachments: [], failures: [] };
}

/** Opens a system picker, then checks, compresses and stores the picked files. */
export async function pickAttachments(
  services: Services,
  options: PickOptions,
): Promise<PickOutcome> {
  const { mediaPicker, reportError } = services.capabilities;
  const { source, maxCount } = options;
  if (maxCount <= 0) {
    return { attachments: [], failures: [{ reason: 'tooMany', nextSource: source, files: [] }] };
  }
  const result = await launchPicker(mediaPicker, options).catch((error: unknown): PickResult => {
    reportError(error);
    return { status: 'unavailable' };
  });
  if (result.status === 'picked') return acceptFiles(services, result.files, options);
  if (result.status === 'cancelled') return { attachments: [], failures: [] };
  return { attachments: [], failures: [createPickerFailure(result.status, source)] };
}
