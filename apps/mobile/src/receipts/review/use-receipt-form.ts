import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReceiptSaveSchema,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getToday } from '../dates';

export function useReceiptForm(receipt: Receipt): UseFormReturn<ReceiptDetails> {
  return useForm<ReceiptDetails>({
    resolver: zodResolver(createReceiptSaveSchema(getToday())),
    defaultValues: {
      merchant: receipt.merchant ?? '',
      date: receipt.date ?? '',
      total: receipt.total ?? '',
      tax: receipt.tax ?? '',
      currency: receipt.currency ?? '',
      category: receipt.category,
      items: receipt.items,
    },
  });
}
