import type { ReactElement } from 'react';
import type { ScreenProps } from './routes';
import { ReceiptFallback } from '../receipts/ReceiptFallback';
import { ReceiptReview } from '../receipts/review/ReceiptReview';
import { useReceipt } from '../receipts/use-receipts';

export function ReviewReceiptScreen({ route }: ScreenProps<'ReviewReceipt'>): ReactElement {
  const receipt = useReceipt(route.params.receiptId);
  if (!receipt) return <ReceiptFallback isMissing={receipt === null} />;
  return <ReceiptReview receipt={receipt} />;
}
