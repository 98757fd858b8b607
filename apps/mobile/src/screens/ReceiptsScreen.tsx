import {
  Button,
  createThemedStyles,
  EmptyState,
  FontScaleLimit,
  IconButton,
  radius,
  Screen,
  spacing,
} from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../receipts/export/ExportSheet';
import { ReceiptList } from '../receipts/list/ReceiptList';
import { ReceiptsSkeleton } from '../receipts/list/ReceiptsSkeleton';
import { ScanConsentSheet } from '../receipts/scan/ScanConsentSheet';
import { ScanSourceSheet } from '../receipts/scan/ScanSourceSheet';
import { useReceiptDrafts } from '../receipts/scan/use-scans';
import { listMonths } from '../receipts/subtotals';
import { useReceiptSync } from '../receipts/sync/use-receipt-sync';
import { useSubtotals } from '../receipts/use-receipts';
import { QueryFallback } from '../shell/QueryFallback';
import { SearchableTabHeader } from '../shell/SearchableTabHeader';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const drafts = useReceiptDrafts();
  const subtotals = useSubtotals();
  const sync = useReceiptSync();
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'scan' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  // Before the first sync completes, totals would count only the pages that have arrived.
  const isLoaded = drafts !== undefined && subtotals !== undefined && sync.dataUpdatedAt > 0;
  const isEmpty = isLoaded && drafts.length === 0 && subtotals.length === 0;

  function renderContent(): ReactElement {
    if (!isLoaded) return <QueryFallback query={sync} skeleton={<ReceiptsSkeleton />} />;
    if (!isEmpty) {
      return (
        <ReceiptList
          subtotals={subtotals}
          drafts={drafts}
          searchText={searchText.trim()}
          sync={sync}
        />
      );
    }
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('receipts.empty.title')}
        message={t('receipts.empty.message')}
      >
        <Button
          icon={ScanLine}
          label={t('receipts.scan.title')}
          onPress={() => setOpenSheet('scan')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <SearchableTabHeader
        title={t('tabs.Receipts')}
        searchLabel={t('receipts.search.label')}
        canSearch={isLoaded && !isEmpty}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      >
        {isLoaded && subtotals.length > 0 && (
          <IconButton
            icon={Share}
            variant="raised"
            label={t('receipts.export.title')}
            onPress={() => setOpenSheet('export')}
          />
        )}
      </SearchableTabHeader>
      {renderContent()}
      {!isEmpty && searchText === '' && (
        <FontScaleLimit>
          <Button
            icon={ScanLine}
            label={t('receipts.scan.action')}
            accessibilityLabel={t('receipts.scan.title')}
            onPress={() => setOpenSheet('scan')}
            style={styles.scanButton}
          />
        </FontScaleLimit>
      )}
      <ScanSourceSheet isOpen={openSheet === 'scan'} onClose={closeSheet} />
      <ScanConsentSheet />
      {isLoaded && (
        <ExportSheet
          isOpen={openSheet === 'export'}
          receiptMonths={listMonths(subtotals)}
          drafts={drafts}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  scanButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.full,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  },
}));
