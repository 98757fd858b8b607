import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/context';
import type { LocalAttachment } from '../local-attachment';
import {
  pickAttachment,
  type AcceptedMedia,
  type MediaSource,
  type PickFailure,
} from './pick-attachment';

interface MediaPickerFlow {
  pickFromSource: (source: MediaSource) => void;
  /** From 0 to 1 while a video is being compressed, and null otherwise. */
  compressionProgress: number | null;
  cancelCompression: () => void;
  failure: PickFailure | null;
  dismissFailure: () => void;
}

export function useMediaPicker(
  accepts: AcceptedMedia,
  onPicked: (attachment: LocalAttachment) => void,
): MediaPickerFlow {
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [compressionProgress, setCompressionProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<PickFailure | null>(null);

  // After an unmount no one would own the picked file, so the abort deletes it.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runPicker(source: MediaSource): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    const outcome = await pickAttachment(services, {
      source,
      accepts,
      signal,
      onProgress(fraction) {
        // A late event must not reopen the sheet after Cancel.
        if (!signal.aborted) setCompressionProgress(fraction);
      },
    });
    if (outcome.status === 'cancelled') return;
    setCompressionProgress(null);
    if (outcome.status === 'picked') onPicked(outcome.attachment);
    else setFailure(outcome.failure);
  }

  return {
    pickFromSource: source => void runPicker(source).catch(services.capabilities.reportError),
    compressionProgress,
    cancelCompression() {
      controllerRef.current?.abort();
      setCompressionProgress(null);
    },
    failure,
    dismissFailure: () => setFailure(null),
  };
}
