import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReceiptSaveSchema,
  getReceiptDetails,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getToday } from '../dates';

export function useReceiptForm(receipt: Receipt): UseFormReturn<ReceiptDetails> {
  return useForm<ReceiptDetails>({
    resolver: (values, ...options) =>
      zodResolver(createReceiptSaveSchema(values.currency, getToday()))(values, ...options),
    defaultValues: getReceiptDetails(receipt),
  });
}
