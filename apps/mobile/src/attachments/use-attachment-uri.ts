import { skipToken, useQuery } from '@tanstack/react-query';
import type { AttachmentVariant } from '@wardroom/contracts/attachments';
import { useEffect, useState } from 'react';
import { Image, type ImageSize } from 'react-native';
import { hasErrorCode } from '../api/api-error';
import { useIsOnline } from '../services/api-hooks';
import { useServices } from '../services/context';
import { createFileQuery, getFileQueryKey } from './attachment-cache';
import type { AttachmentSource } from './attachment-paths';

interface AttachmentUri {
  uri: string | undefined;
  status: 'loading' | 'ready' | 'offline' | 'failed';
  /** True when `status` is `failed` because the file was deleted, so a retry cannot help. */
  isMissing: boolean;
  retryDownload: () => void;
}

/** The local URI of a file, which is downloaded if needed. A null `source` loads nothing. */
export function useAttachmentUri(
  source: AttachmentSource | null,
  variant: AttachmentVariant = 'original',
): AttachmentUri {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery<string>(
    source === null
      ? { queryKey: getFileQueryKey(null, variant, 'uri'), queryFn: skipToken }
      : { ...createFileQuery(services, source, variant), refetchOnReconnect: true },
  );

  function getStatus(): AttachmentUri['status'] {
    if (data) return 'ready';
    if (!error) return 'loading';
    return isOnline ? 'failed' : 'offline';
  }

  return {
    uri: data,
    status: getStatus(),
    isMissing: hasErrorCode(error, 'not_found'),
    retryDownload: () => void refetch(),
  };
}

/** The downloaded fraction of an attachment's original, from 0 to 1. */
export function useDownloadProgress(source: AttachmentSource): number {
  const queryKey = getFileQueryKey(source, 'original', 'downloadProgress');
  return useQuery<number>({ queryKey, queryFn: skipToken }).data ?? 0;
}

/** Null until the image at `uri` has been measured. */
export function useImageSize(uri: string | undefined): ImageSize | null {
  const { reportError } = useServices().capabilities;
  const [size, setSize] = useState<ImageSize | null>(null);
  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setSize({ width, height }), reportError);
  }, [uri, reportError]);
  return size;
}
