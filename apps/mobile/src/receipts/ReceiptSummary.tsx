import { PDF_MIME } from '@wardroom/contracts/attachments';
import type { ConfirmedReceipt } from '@wardroom/contracts/receipts';
import { ListGroup, ListRow, MediaObject, Row, spacing, Spinner, Text } from '@wardroom/design';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenAttachment } from '../attachments/use-open-attachment';
import { CategoryTile } from './CategoryTile';
import { formatCalendarDate, formatMoney } from './format';
import { HeadlineAmount } from './HeadlineAmount';
import { LineItemRow } from './LineItemRow';
import { ReceiptPages } from './ReceiptPages';

interface ReceiptSummaryProps {
  receipt: ConfirmedReceipt;
}

export function ReceiptSummary({ receipt }: ReceiptSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { merchant, date, total, tax, currency, category, items, note, documentId } = receipt;
  const { openAttachment, isDownloading } = useOpenAttachment('previewFile');
  const fields = [
    { label: t('receipts.fields.date'), value: formatCalendarDate(date, 'longDate') },
    { label: t('receipts.fields.category'), value: t(`receipts.categories.${category}`) },
    { label: t('receipts.fields.currency'), value: currency },
    { label: t('receipts.fields.tax'), value: formatMoney(tax, currency) },
  ];
  return (
    <>
      <MediaObject
        gap="lg"
        style={styles.heading}
        leading={<CategoryTile category={category} size={60} />}
      >
        <Text role="heading" variant="heading" color="muted">
          {merchant ?? t('receipts.untitled')}
        </Text>
        <HeadlineAmount amount={total} currency={currency} />
      </MediaObject>
      <ReceiptPages receipt={receipt} />
      <ListGroup>
        {documentId !== null && (
          <ListRow
            icon={FileText}
            tone="accent"
            title={t('receipts.detail.openPdf')}
            trailing={isDownloading && <Spinner size={18} />}
            hasChevron
            onPress={() =>
              openAttachment({
                id: documentId,
                kind: 'document',
                name: `receipt-${date}.pdf`,
                mime: PDF_MIME,
              })
            }
          />
        )}
        {fields.map(({ label, value }) => (
          <Row key={label} accessible justify="space-between" style={styles.field}>
            <Text color="muted">{label}</Text>
            <Text weight="medium">{value}</Text>
          </Row>
        ))}
      </ListGroup>
      {note !== null && (
        <ListGroup title={t('receipts.fields.note')}>
          <Text selectable style={styles.field}>
            {note}
          </Text>
        </ListGroup>
      )}
      {items.length > 0 && (
        <ListGroup title={t('receipts.fields.items')}>
          {items.map((item, index) => (
            <LineItemRow key={index} item={item} currency={currency} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs },
  field: { flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: spacing.md },
});
