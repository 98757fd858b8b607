import { IconButton, MenuSheet } from '@wardroom/design';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../format';
import { listMonths, summarizeMonth, type Subtotal } from '../subtotals';
import { useShareMonthCsv } from './use-share-csv';

interface ExportMonthButtonProps {
  subtotals: Subtotal[];
}

/** Renders nothing until a receipt is confirmed. */
export function ExportMonthButton({ subtotals }: ExportMonthButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const shareMonthCsv = useShareMonthCsv();
  const [isOpen, setIsOpen] = useState(false);
  if (subtotals.length === 0) return null;

  const months = isOpen ? listMonths(subtotals) : [];
  return (
    <>
      <IconButton
        icon={Share}
        variant="raised"
        label={t('receipts.export.title')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('receipts.export.title')}
        message={t('receipts.export.message')}
        items={months.map(month => ({
          icon: FileSpreadsheet,
          label: formatCalendarDate(month, 'month'),
          description: t('receipts.summary.receiptCount', {
            count: summarizeMonth(subtotals, month).receiptCount,
          }),
          onPress: () => shareMonthCsv(month),
        }))}
      />
    </>
  );
}
