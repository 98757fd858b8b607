import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import { getAttachmentLinkEndpoint, type AttachmentVariant } from '@wardroom/contracts/attachments';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { ApiError } from '../api/api-error';
import type { Services } from '../services/services';
import {
  CACHE_DIRECTORY,
  getAttachmentDirectory,
  getAttachmentPath,
  resolveSource,
  type AttachmentReference,
  type AttachmentSource,
} from './attachment-paths';
import type { LocalAttachment } from '../database/stored-attachment';
import { runTransfer } from './run-transfer';

// The bytes are cached on disk by attachment id. A query holds each file's URI, which gives one
// download in flight per file, and a cached URI on the first render of a recycled list row.

const QUERY_ROOT = 'attachmentFiles';
const CACHE_MAX_BYTES = 1_000_000_000;
const CACHE_TRIM_INTERVAL_MS = 2 * MINUTE_MS;

export function getFileQueryKey(
  source: AttachmentSource | null,
  variant: AttachmentVariant,
  field: 'uri' | 'downloadProgress',
): QueryKey {
  if (source === null) return [QUERY_ROOT];
  const reference = resolveSource(source);
  const path = getAttachmentPath(reference, variant);
  return [QUERY_ROOT, getAttachmentDirectory(reference), path, field];
}

async function downloadFile(
  services: Services,
  reference: AttachmentReference & { id: string },
  variant: AttachmentVariant,
  querySignal: AbortSignal,
): Promise<void> {
  const { api, capabilities, queryClient, serverUrl } = services;
  const path = getAttachmentPath(reference, variant);
  const onProgress = (fraction: number): void => {
    queryClient.setQueryData(getFileQueryKey(reference, variant, 'downloadProgress'), fraction);
  };
  onProgress(0);

  const { url } = await api.request(getAttachmentLinkEndpoint, {
    params: { attachmentId: reference.id },
    query: { variant },
  });
  const { status } = await runTransfer(
    services,
    signal => capabilities.files.downloadFile(serverUrl + url, path, { signal, onProgress }),
    querySignal,
  );
  if (status !== 200)
    throw new ApiError(
      status === 404 ? 'not_found' : 'network_error',
      `download returned status ${status}`,
    );

  // The attachment may have been deleted as its download ended.
  if (querySignal.aborted) await capabilities.files.deleteFile(path);
  scheduleCacheTrim(services);
}

async function loadFileUri(
  services: Services,
  reference: AttachmentReference,
  variant: AttachmentVariant,
  signal: AbortSignal,
): Promise<string> {
  const { files } = services.capabilities;
  const path = getAttachmentPath(reference, variant);
  const cachedUri = await files.getFileUri(path);
  if (cachedUri) return cachedUri;

  if ('id' in reference) await downloadFile(services, reference, variant, signal);
  const downloadedUri = await files.getFileUri(path);
  if (!downloadedUri) throw new ApiError('not_found', `${path} does not exist`);
  return downloadedUri;
}

export function createFileQuery(
  services: Services,
  source: AttachmentSource,
  variant: AttachmentVariant,
): FetchQueryOptions<string> {
  return {
    queryKey: getFileQueryKey(source, variant, 'uri'),
    // The signal also stops a download when the last component that shows the file unmounts.
    queryFn: ({ signal }) => loadFileUri(services, resolveSource(source), variant, signal),
    staleTime: Infinity,
    // The query must also run offline, to find a file that is already on disk.
    networkMode: 'always',
  };
}

/** Resolves to the file's local URI, after downloading the file if it is not cached. */
export function cacheAttachment(
  services: Services,
  source: AttachmentSource,
  variant: AttachmentVariant = 'original',
): Promise<string> {
  return services.queryClient.fetchQuery(createFileQuery(services, source, variant));
}

/** The download's `cacheAttachment` calls reject with a `CancelledError`. */
export function cancelDownload({ queryClient }: Services, source: AttachmentSource): Promise<void> {
  return queryClient.cancelQueries({ queryKey: getFileQueryKey(source, 'original', 'uri') });
}

/** Deletes the oldest downloads above `CACHE_MAX_BYTES`, except those that a component is showing. */
export async function trimCache(services: Services): Promise<void> {
  const { capabilities, queryClient } = services;
  const files = await capabilities.files.listFiles(CACHE_DIRECTORY);
  let sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  for (const file of files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)) {
    if (sizeBytes <= CACHE_MAX_BYTES) return;
    const queryKey = [QUERY_ROOT, file.path.slice(0, file.path.lastIndexOf('/'))];
    if (queryClient.getQueriesData({ queryKey, type: 'active' }).length > 0) continue;
    queryClient.removeQueries({ queryKey, fetchStatus: 'idle' });
    await capabilities.files.deleteFile(file.path);
    sizeBytes -= file.sizeBytes;
  }
}

/** Listing the cache reads a directory per attachment, so `staleTime` limits how often it runs. */
function scheduleCacheTrim(services: Services): void {
  void services.queryClient.prefetchQuery({
    queryKey: ['attachmentCacheTrim'],
    queryFn: () => trimCache(services).then(() => null),
    staleTime: CACHE_TRIM_INTERVAL_MS,
  });
}

function deleteDirectory(
  { capabilities, queryClient }: Services,
  directory: string,
): Promise<void> {
  queryClient.removeQueries({ queryKey: [QUERY_ROOT, directory] });
  return capabilities.files.deleteFile(directory);
}

export function deleteCachedAttachment(services: Services, attachmentId: string): Promise<void> {
  return deleteDirectory(services, getAttachmentDirectory({ id: attachmentId }));
}

export function deleteLocalAttachment(
  services: Services,
  attachment: LocalAttachment,
): Promise<void> {
  return deleteDirectory(services, getAttachmentDirectory(attachment));
}
