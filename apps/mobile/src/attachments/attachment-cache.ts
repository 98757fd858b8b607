import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import { getAttachmentLinkEndpoint, type AttachmentVariant } from '@wardroom/contracts/attachments';
import { ApiError } from '../api/api-error';
import type { Services } from '../services/services';
import {
  getAttachmentDirectory,
  getAttachmentPath,
  resolveSource,
  type AttachmentReference,
  type AttachmentSource,
} from './attachment-paths';
import type { LocalAttachment } from './local-attachment';
import { runTransfer } from './run-transfer';

// The bytes are cached on disk by attachment id. A query holds each file's URI, which gives one
// download in flight per file, and a cached URI on the first render of a recycled list row.

const QUERY_ROOT = 'attachmentFiles';

export function getFileQueryKey(
  source: AttachmentSource | null,
  variant: AttachmentVariant,
  field: 'uri' | 'downloadProgress',
): QueryKey {
  return [QUERY_ROOT, source && getAttachmentDirectory(resolveSource(source)), variant, field];
}

async function downloadFile(
  services: Services,
  reference: AttachmentReference & { id: string },
  variant: AttachmentVariant,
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
  const { status } = await runTransfer(services, signal =>
    capabilities.files.downloadFile(serverUrl + url, path, { signal, onProgress }),
  );
  if (status !== 200) throw new ApiError(status === 404 ? 'not_found' : 'network_error');

  const wasDeletedDuringDownload = !queryClient.getQueryState(
    getFileQueryKey(reference, variant, 'uri'),
  );
  if (wasDeletedDuringDownload) await capabilities.files.deleteFile(path);
}

async function loadFileUri(
  services: Services,
  reference: AttachmentReference,
  variant: AttachmentVariant,
): Promise<string> {
  const { files } = services.capabilities;
  const path = getAttachmentPath(reference, variant);
  const cachedUri = await files.getFileUri(path);
  if (cachedUri) return cachedUri;

  if ('id' in reference) await downloadFile(services, reference, variant);
  const downloadedUri = await files.getFileUri(path);
  if (!downloadedUri) throw new ApiError('not_found');
  return downloadedUri;
}

export function createFileQuery(
  services: Services,
  source: AttachmentSource,
  variant: AttachmentVariant,
): FetchQueryOptions<string> {
  return {
    queryKey: getFileQueryKey(source, variant, 'uri'),
    queryFn: () => loadFileUri(services, resolveSource(source), variant),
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
