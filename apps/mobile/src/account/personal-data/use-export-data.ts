import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  DATA_EXPORT_FILE_NAME,
  DATA_EXPORT_MIME,
  exportDataEndpoint,
} from '@wardroom/contracts/account';
import { ERROR_STATUSES } from '@wardroom/contracts/errors';
import { useEffect, useRef } from 'react';
import { ApiError } from '../../api/api-error';
import { runTransfer } from '../../attachments/run-transfer';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';

const ARCHIVE = {
  path: `exports/${DATA_EXPORT_FILE_NAME}`,
  name: DATA_EXPORT_FILE_NAME,
  mime: DATA_EXPORT_MIME,
};

function downloadArchive(services: Services, abortSignal: AbortSignal): Promise<void> {
  const { api, serverUrl, capabilities } = services;
  const url = serverUrl + exportDataEndpoint.path;
  return api.runAuthenticated(async accessToken => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const { status } = await runTransfer(
      services,
      signal => capabilities.files.downloadFile(url, ARCHIVE.path, { headers, signal }),
      abortSignal,
    );
    if (status === ERROR_STATUSES.unauthenticated) throw new ApiError('unauthenticated');
    if (status === ERROR_STATUSES.rate_limited) throw new ApiError('rate_limited');
    if (status !== 200) throw new ApiError('internal_error');
  });
}

/** Unmounting aborts the download, so that the share sheet never opens over another screen. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);
  return useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      await downloadArchive(services, abortController.current.signal);
      await services.capabilities.shareSheet.shareFile(ARCHIVE);
    },
    onSettled: () => services.capabilities.files.deleteFile(ARCHIVE.path),
  });
}
