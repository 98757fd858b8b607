import { Button, EmptyState, IconButton, Screen, TabHeader } from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportMonthButton } from '../receipts/export/ExportMonthButton';
import { ReceiptList } from '../receipts/list/ReceiptList';
import { ReceiptsSkeleton } from '../receipts/list/ReceiptsSkeleton';
import { ScanSourceSheet } from '../receipts/scan/ScanSourceSheet';
import { useReceiptSync } from '../receipts/sync/use-receipt-sync';
import { useNewestReceipts, useSubtotals } from '../receipts/use-receipts';
import { QueryFallback } from '../shell/QueryFallback';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const newestReceipts = useNewestReceipts(1);
  const subtotals = useSubtotals();
  const sync = useReceiptSync();
  // Before the first sync completes, totals would count only the pages that have arrived.
  const hasSynced = sync.dataUpdatedAt > 0;
  const [isScanOpen, setIsScanOpen] = useState(false);
  const scanAction = {
    icon: ScanLine,
    label: t('receipts.scan.title'),
    onPress: () => setIsScanOpen(true),
  };

  function renderContent(): ReactElement {
    if (!newestReceipts || !subtotals || !hasSynced) {
      return <QueryFallback query={sync} skeleton={<ReceiptsSkeleton />} />;
    }
    if (newestReceipts.length > 0) return <ReceiptList subtotals={subtotals} sync={sync} />;
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('receipts.empty.title')}
        message={t('receipts.empty.message')}
      >
        <Button {...scanAction} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Receipts')}>
        {subtotals && hasSynced && <ExportMonthButton subtotals={subtotals} />}
        <IconButton {...scanAction} variant="primary" />
      </TabHeader>
      {renderContent()}
      <ScanSourceSheet isOpen={isScanOpen} onClose={() => setIsScanOpen(false)} />
    </Screen>
  );
}
