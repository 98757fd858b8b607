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
  isCompressingVideo: boolean;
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
  const [isCompressingVideo, setIsCompressingVideo] = useState(false);
  const [failure, setFailure] = useState<PickFailure | null>(null);

  // After an unmount no one would own the picked file, so the abort deletes it.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runPicker(source: MediaSource): Promise<void> {
    controllerRef.current = new AbortController();
    setFailure(null);
    const outcome = await pickAttachment(services, {
      source,
      accepts,
      signal: controllerRef.current.signal,
      onVideoCompressionStart: () => setIsCompressingVideo(true),
    });
    if (outcome.status === 'cancelled') return;
    setIsCompressingVideo(false);
    if (outcome.status === 'picked') onPicked(outcome.attachment);
    else setFailure(outcome.failure);
  }

  return {
    pickFromSource: source => void runPicker(source).catch(services.capabilities.reportError),
    isCompressingVideo,
    cancelCompression() {
      controllerRef.current?.abort();
      setIsCompressingVideo(false);
    },
    failure,
    dismissFailure: () => setFailure(null),
  };
}
