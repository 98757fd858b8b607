import { useState, type ReactElement } from 'react';
import { ReceiptReview } from '../receipts/review/ReceiptReview';
import { ScanConsentSheet } from '../receipts/scan/ScanConsentSheet';
import { useReceiptDrafts } from '../receipts/scan/use-scans';
import type { ScreenProps } from './routes';

export function ReviewReceiptScreen({
  route,
  navigation,
}: ScreenProps<'ReviewReceipt'>): ReactElement {
  const { receiptId, isBatch } = route.params;
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const drafts = useReceiptDrafts() ?? [];
  const visitedIds = [...previousIds, receiptId];
  const remainingDrafts = drafts.filter(
    draft => isBatch && draft.status !== 'uploadFailed' && !visitedIds.includes(draft.receiptId),
  );
  const nextDraft = remainingDrafts.find(draft => draft.status === 'ready') ?? remainingDrafts[0];

  function finishReceipt(): void {
    if (nextDraft) {
      setPreviousIds(visitedIds);
      navigation.setParams({ receiptId: nextDraft.receiptId });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ReceiptReview
        key={receiptId}
        receiptId={receiptId}
        position={{ current: visitedIds.length, total: visitedIds.length + remainingDrafts.length }}
        onFinished={finishReceipt}
      />
      <ScanConsentSheet />
    </>
  );
}
