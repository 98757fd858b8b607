import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  DATA_EXPORT_FILE_NAME,
  DATA_EXPORT_MIME,
  exportDataEndpoint,
} from '@wardroom/contracts/account';
import { useEffect, useRef } from 'react';
import { downloadArchive } from '../../attachments/download-archive';
import { useServices } from '../../services/context';

const ARCHIVE = {
  path: `exports/${DATA_EXPORT_FILE_NAME}`,
  name: DATA_EXPORT_FILE_NAME,
  mime: DATA_EXPORT_MIME,
};

/** Unmounting aborts the download, so that the share sheet never opens over another screen. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);
  return useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      await downloadArchive(services, exportDataEndpoint.path, ARCHIVE.path, {
        signal: abortController.current.signal,
      });
      await services.capabilities.shareSheet.shareFile(ARCHIVE);
    },
    onSettled: () => services.capabilities.files.deleteFile(ARCHIVE.path),
  });
}
