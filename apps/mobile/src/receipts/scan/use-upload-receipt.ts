import { useMutation } from '@tanstack/react-query';
import { createReceiptEndpoint } from '@wardroom/contracts/receipts';
import { useEffect, useRef, useState } from 'react';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { LocalAttachment } from '../../database/stored-attachment';
import { uploadAttachment } from '../../attachments/upload-attachment';
import { useServices } from '../../services/context';
import { storeReceipt } from '../sync/receipt-store';

interface ReceiptUpload {
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  isSuccess: boolean;
  retryUpload: () => void;
}

/** Uploads `image` and creates its receipt. Unmounting cancels the upload and deletes the local file. */
export function useUploadReceipt(receiptId: string, image: LocalAttachment): ReceiptUpload {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const [controller] = useState(() => new AbortController());
  // Kept so that a retry after a failed creation does not upload the image again.
  const uploadedImageId = useRef<string>(undefined);

  const { mutate, error, isSuccess } = useMutation({
    async mutationFn() {
      const { signal } = controller;
      const options = { purpose: 'receipt', signal, onProgress: setProgress } as const;
      uploadedImageId.current ??= (await uploadAttachment(services, image, options)).id;
      const body = { id: receiptId, imageId: uploadedImageId.current };
      return services.api.request(createReceiptEndpoint, { body }, { signal });
    },
    onSuccess: receipt => storeReceipt(services, receipt),
  });

  useEffect(() => {
    mutate();
    return () => {
      controller.abort();
      deleteLocalAttachment(services, image).catch(services.capabilities.reportError);
    };
  }, [mutate, controller, services, image]);

  return { progress, error, isSuccess, retryUpload: mutate };
}
