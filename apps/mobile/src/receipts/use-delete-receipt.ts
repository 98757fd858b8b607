import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteReceiptEndpoint } from '@wardroom/contracts/receipts';
import { hasErrorCode } from '../api/api-error';
import { useServices } from '../services/context';
import { deleteStoredReceipt } from './sync/receipt-store';

export function useDeleteReceipt(
  receiptId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      try {
        await services.api.request(deleteReceiptEndpoint, { params: { receiptId } });
      } catch (error) {
        // Another device, or an attempt whose response was lost, has already deleted it.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
    onSuccess() {
      onDeleted();
      return deleteStoredReceipt(services, receiptId);
    },
  });
}
