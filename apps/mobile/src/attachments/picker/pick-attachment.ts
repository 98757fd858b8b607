import { ATTACHMENT_MAX_BYTES, type AttachmentKind } from '@wardroom/contracts/attachments';
import type { MediaPicker, PickedFile, PickResult } from '../../native/media-picker';
import type { Services } from '../../services/services';
import { deleteLocalAttachment } from '../attachment-cache';
import type { LocalAttachment } from '../local-attachment';
import { prepareAttachment, type CompressionOptions } from './prepare-attachment';

export type MediaSource = 'photoCamera' | 'videoCamera' | 'library' | 'files';
export type AcceptedMedia = 'photo' | 'any';

export interface PickFailure {
  reason: 'cameraDenied' | 'cameraUnavailable' | 'tooLarge' | 'unreadable';
  /** The source to offer next. */
  nextSource: MediaSource;
  file?: PickedFile & { kind: AttachmentKind };
}

type PickOutcome =
  | { status: 'picked'; attachment: LocalAttachment }
  | { status: 'failed'; failure: PickFailure }
  | { status: 'cancelled' };

interface PickOptions extends Required<CompressionOptions> {
  source: MediaSource;
  accepts: AcceptedMedia;
}

function launchPicker(picker: MediaPicker, { source, accepts }: PickOptions): Promise<PickResult> {
  switch (source) {
    case 'photoCamera':
      return picker.captureMedia('photo');
    case 'videoCamera':
      return picker.captureMedia('video');
    case 'library':
      return picker.pickFromLibrary(accepts === 'photo' ? 'photo' : 'mixed');
    case 'files':
      return picker.pickDocument();
  }
}

/** A photo or a video that is chosen as a file is sent unchanged. */
function getAttachmentKind({ mime }: PickedFile, { source, accepts }: PickOptions): AttachmentKind {
  if (source === 'files') return 'document';
  return accepts === 'any' && mime.startsWith('video/') ? 'video' : 'image';
}

function createPickerFailure(status: 'denied' | 'unavailable', source: MediaSource): PickFailure {
  if (source === 'library' || source === 'files') {
    return { reason: 'unreadable', nextSource: source };
  }
  const reason = status === 'denied' ? 'cameraDenied' : 'cameraUnavailable';
  return { reason, nextSource: 'library' };
}

async function acceptFile(
  services: Services,
  pickedFile: PickedFile,
  options: PickOptions,
): Promise<PickOutcome> {
  const { source, signal } = options;
  const kind = getAttachmentKind(pickedFile, options);
  const file = { ...pickedFile, kind };
  if (file.sizeBytes > ATTACHMENT_MAX_BYTES) {
    return { status: 'failed', failure: { reason: 'tooLarge', nextSource: source, file } };
  }

  const attachment = await prepareAttachment(services, pickedFile, kind, options).catch(() => null);
  if (signal.aborted) {
    if (attachment) await deleteLocalAttachment(services, attachment);
    return { status: 'cancelled' };
  }
  if (attachment) return { status: 'picked', attachment };
  return { status: 'failed', failure: { reason: 'unreadable', nextSource: source, file } };
}

/** Opens a system picker, then checks, compresses and stores the picked file. */
export async function pickAttachment(
  services: Services,
  options: PickOptions,
): Promise<PickOutcome> {
  const { mediaPicker, reportError } = services.capabilities;
  const result = await launchPicker(mediaPicker, options).catch((error: unknown): PickResult => {
    reportError(error);
    return { status: 'unavailable' };
  });
  if (result.status === 'picked') return acceptFile(services, result.file, options);
  if (result.status === 'cancelled') return { status: 'cancelled' };
  return { status: 'failed', failure: createPickerFailure(result.status, options.source) };
}
