import { useMutation } from '@tanstack/react-query';
import { SECOND_MS } from '@wardroom/contracts/common';
import {
  readReceiptEndpoint,
  RECEIPT_READ_TIMEOUT_MS,
  type Receipt,
} from '@wardroom/contracts/receipts';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { storeReceipt } from '../sync/receipt-store';

interface ReceiptRead {
  /** True while the user is waiting for the model. */
  isReading: boolean;
  error: Error | null;
  startRead: () => void;
  /** Opens manual entry. A result that arrives later does not replace the form. */
  skipRead: () => void;
}

const REQUEST_TIMEOUT_MS = RECEIPT_READ_TIMEOUT_MS + 10 * SECOND_MS;

export function useReadReceipt(receipt: Receipt, readsOnMount: boolean): ReceiptRead {
  const services = useServices();
  const [isWaiting, setIsWaiting] = useState(readsOnMount || receipt.state === 'reading');
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () =>
      services.api.request(
        readReceiptEndpoint,
        { params: { receiptId: receipt.id } },
        { timeoutMs: REQUEST_TIMEOUT_MS },
      ),
    onMutate: () => setIsWaiting(true),
    onSuccess: result => storeReceipt(services, result),
    onError: () => setIsWaiting(false),
  });

  useEffect(() => {
    if (readsOnMount) mutate();
  }, [readsOnMount, mutate]);

  const isResultPending = isPending || receipt.state === 'uploading' || receipt.state === 'reading';
  return {
    isReading: isWaiting && isResultPending,
    error,
    startRead: mutate,
    skipRead() {
      setIsWaiting(false);
      reset();
    },
  };
}
