import { MINUTE_MS } from '@wardroom/contracts/common';
import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { TransferOptions } from '../../files';
import { deletePath, encodePath, moveFile } from './file-system';
import { createTemporaryPath } from './temporary-files';

/** On Android, the library waits without limit for a stalled connection. */
export const TRANSFER_IDLE_TIMEOUT_MS = MINUTE_MS;

type ProgressListener = (byteCount: number, totalByteCount: number) => void;

async function runTransferTask(
  startTask: (onBytes: ProgressListener) => StatefulPromise<FetchBlobResponse>,
  { signal, onProgress }: TransferOptions,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) throw new Error('transfer was aborted before it started');

  const task = startTask((byteCount, totalByteCount) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);
    // The total is -1 for a response without Content-Length.
    if (totalByteCount > 0) onProgress?.(byteCount / totalByteCount);
  });
  const cancelTask = (): void => void task.cancel();
  let idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);

  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

export async function uploadFile(
  url: string,
  absolutePath: string,
  options: TransferOptions = {},
): Promise<{ status: number; body: string }> {
  // The library parses the path as a URL on iOS, and takes it literally on Android.
  const body = BlobUtil.wrap(Platform.OS === 'ios' ? encodePath(absolutePath) : absolutePath);
  const response = await runTransferTask(
    onBytes => BlobUtil.fetch('PUT', url, options.headers, body).uploadProgress(onBytes),
    options,
  );
  return { status: response.info().status, body: String(await response.text()) };
}

export async function downloadFile(
  url: string,
  absolutePath: string,
  options: TransferOptions = {},
): Promise<{ status: number }> {
  // The library also writes partial and error responses, so it gets a temporary file.
  const temporaryPath = createTemporaryPath();
  const client = BlobUtil.config({ path: temporaryPath });
  try {
    const response = await runTransferTask(
      onBytes => client.fetch('GET', url, options.headers).progress(onBytes),
      options,
    );
    const { status } = response.info();
    if (status === 200) await moveFile(temporaryPath, absolutePath);
    return { status };
  } finally {
    await deletePath(temporaryPath);
  }
}
