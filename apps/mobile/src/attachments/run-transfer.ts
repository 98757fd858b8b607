import { ApiError } from '../api/api-error';
import type { Services } from '../services/services';

/**
 * Runs an upload or a download, and aborts it on `signal` or on sign-out: a signed URL outlives the
 * session, and the next user of the phone must not receive the file. Rejects with `network_error`.
 */
export async function runTransfer<Result>(
  { session }: Services,
  transfer: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) throw new ApiError('network_error', 'signal is already aborted');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  signal?.addEventListener('abort', abortTransfer);
  const unsubscribe = session.state.subscribe(({ status }) => {
    if (status !== 'signedIn') abortTransfer();
  });
  try {
    return await transfer(controller.signal);
  } catch {
    // The cause is dropped because it holds the signed URL.
    throw new ApiError('network_error', 'the transfer failed, stalled or was aborted');
  } finally {
    signal?.removeEventListener('abort', abortTransfer);
    unsubscribe();
  }
}
