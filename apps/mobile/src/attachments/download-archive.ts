import { ERROR_STATUSES } from '@wardroom/contracts/errors';
import { ApiError } from '../api/api-error';
import type { TransferOptions } from '../native/files';
import type { Services } from '../services/services';
import { runTransfer } from './run-transfer';

/** A ZIP file without a comment ends with its end of central directory record. */
const END_RECORD = { sizeBytes: 22, signature: [0x50, 0x4b, 0x05, 0x06] };

/** Downloads a ZIP file from an authenticated route to `path`. Rejects when the file is truncated. */
export async function downloadArchive(
  services: Services,
  urlPath: string,
  path: string,
  { signal, onProgress }: Pick<TransferOptions, 'signal' | 'onProgress'>,
): Promise<void> {
  const { api, serverUrl, capabilities } = services;
  await api.runAuthenticated(async accessToken => {
    const options = { headers: { Authorization: `Bearer ${accessToken}` }, onProgress };
    const { status } = await runTransfer(
      services,
      transferSignal =>
        capabilities.files.downloadFile(serverUrl + urlPath, path, {
          ...options,
          signal: transferSignal,
        }),
      signal,
    );
    const message = `download returned status ${status}`;
    if (status === ERROR_STATUSES.unauthenticated) throw new ApiError('unauthenticated', message);
    if (status === ERROR_STATUSES.rate_limited) throw new ApiError('rate_limited', message);
    if (status !== 200) throw new ApiError('internal_error', message);
  });

  // A proxy can pass on an interrupted response as a complete one.
  const lastBytes = await capabilities.files.readLastBytes(path, END_RECORD.sizeBytes);
  const isComplete = END_RECORD.signature.every((byte, index) => lastBytes[index] === byte);
  if (!isComplete) throw new ApiError('network_error', 'the ZIP archive has no end record');
}
