import { useEffect, useRef, useState } from 'react';
import type { LocalAttachment } from '../../database/stored-attachment';
import { useServices } from '../../services/context';
import {
  pickAttachments,
  type MediaSource,
  type PickFailure,
  type PickProgress,
} from './pick-attachments';
import type { AcceptedMedia } from './prepare-attachment';

export interface MediaPickerOptions {
  accepts: AcceptedMedia;
  /** Defaults to 1. */
  maxCount?: number;
  /** The receiver owns the files, and calls `deleteLocalAttachment` when it is done with one. */
  onPicked: (attachments: [LocalAttachment, ...LocalAttachment[]]) => void;
}

interface MediaPickerFlow {
  pickFromSource: (source: MediaSource) => void;
  /** Null unless files are being compressed. */
  compressionProgress: PickProgress | null;
  cancelCompression: () => void;
  failure: PickFailure | null;
  /** Shows the pick's next failure, if it has one. */
  dismissFailure: () => void;
}

export function useMediaPicker({
  accepts,
  maxCount = 1,
  onPicked,
}: MediaPickerOptions): MediaPickerFlow {
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [compressionProgress, setCompressionProgress] = useState<PickProgress | null>(null);
  const [failures, setFailures] = useState<PickFailure[]>([]);

  // After an unmount no one would own the picked files, so the abort deletes them.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runPicker(source: MediaSource): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailures([]);
    const outcome = await pickAttachments(services, {
      source,
      accepts,
      maxCount,
      signal,
      onProgress(progress) {
        // A late event must not reopen the sheet after Cancel.
        if (!signal.aborted) setCompressionProgress(progress);
      },
    });
    if (signal.aborted) return;
    setCompressionProgress(null);
    setFailures(outcome.failures);
    const [firstAttachment, ...otherAttachments] = outcome.attachments;
    if (firstAttachment) onPicked([firstAttachment, ...otherAttachments]);
  }

  return {
    pickFromSource: source => void runPicker(source).catch(services.capabilities.reportError),
    compressionProgress,
    cancelCompression() {
      controllerRef.current?.abort();
      setCompressionProgress(null);
    },
    failure: failures[0] ?? null,
    dismissFailure: () => setFailures(failures.slice(1)),
  };
}
