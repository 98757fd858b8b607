import { isConfirmed, type Receipt } from '@wardroom/contracts/receipts';
import {
  Banner,
  Button,
  ControlsLockContext,
  FooterNote,
  Icon,
  ListGroup,
  ListRow,
  Sheet,
  Text,
} from '@wardroom/design';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import SheetIcon from 'lucide-react-native/icons/sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../attachments/ProgressBar';
import { getCalendarDate } from '../../i18n/calendar-dates';
import { getErrorMessage } from '../../i18n/error-message';
import { i18n } from '../../i18n/i18n';
import { useIsOnline } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import { formatTotals } from '../format';
import type { ReceiptDraft } from '../scan/use-scans';
import { createSubtotal, summarizeSubtotals } from '../subtotals';
import { useReceipts } from '../use-receipts';
import { getDefaultPeriod, type ExportPeriod } from './export-period';
import { PeriodPicker, type RangeBound } from './PeriodPicker';
import { useExportReceipts, type ExportFormat } from './use-export-receipts';

interface ExportSheetProps {
  isOpen: boolean;
  /** Newest first. */
  receiptMonths: string[];
  drafts: ReceiptDraft[];
  onClose: () => void;
}

const FORMAT_OPTIONS = [
  { value: 'zip', icon: FolderArchive, tone: 'accent' },
  { value: 'csv', icon: SheetIcon, tone: 'success' },
] as const;

function formatSummary(receipts: Receipt[]): string {
  const { receiptCount, totalsByCurrency } = summarizeSubtotals(
    receipts.filter(isConfirmed).map(createSubtotal),
  );
  const countText = i18n.t('receipts.summary.receiptCount', { count: receiptCount });
  return receiptCount === 0 ? countText : `${countText} · ${formatTotals([...totalsByCurrency])}`;
}

/** A draft without a date may belong to any period. */
function countDrafts(drafts: ReceiptDraft[], { from, to }: ExportPeriod): number {
  const dates = drafts.map(draft => draft.receipt?.date ?? from);
  return dates.filter(date => date >= from && date <= to).length;
}

/** Moves the other bound as well when the two would cross. */
function setBound(period: ExportPeriod, bound: RangeBound, date: string): ExportPeriod {
  const newPeriod = { ...period, [bound]: date };
  return newPeriod.from <= newPeriod.to ? newPeriod : { ...period, from: date, to: date };
}

export function ExportSheet({
  isOpen,
  receiptMonths,
  drafts,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useServices().capabilities;
  const isOnline = useIsOnline();
  const today = getCalendarDate(clock.now());
  const [chosenPeriod, setChosenPeriod] = useState<ExportPeriod>();
  const period = chosenPeriod ?? getDefaultPeriod(today, receiptMonths);
  const [format, setFormat] = useState<ExportFormat>('zip');
  const [editedBound, setEditedBound] = useState<RangeBound | null>(null);
  // The limit keeps a closed sheet from loading a quarter's receipts with the tab.
  const receipts =
    useReceipts({ isConfirmed: true, range: period, limit: isOpen ? undefined : 1 }) ?? [];
  const { startExport, cancelExport, progress, error } = useExportReceipts(onClose);
  const draftCount = countDrafts(drafts, period);
  const needsConnection = format === 'zip' && !isOnline;

  /** Also clears the previous period's error. */
  function setPeriod(newPeriod: ExportPeriod): void {
    cancelExport();
    setChosenPeriod(newPeriod);
  }

  function closeSheet(): void {
    cancelExport();
    onClose();
  }

  const footer =
    progress === null ? (
      <>
        <FooterNote
          hint={needsConnection ? t('receipts.export.offline') : undefined}
          error={
            error ? t('receipts.export.failed', { reason: getErrorMessage(error) }) : undefined
          }
        />
        <Button
          icon={Share}
          label={t('receipts.export.action')}
          isDisabled={receipts.length === 0 || needsConnection}
          onPress={() => startExport({ period, format })}
        />
      </>
    ) : (
      <>
        <ProgressBar label={t('receipts.export.running')} fraction={progress} />
        <Button label={t('receipts.export.cancel')} variant="secondary" onPress={cancelExport} />
      </>
    );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        label={t('receipts.export.title')}
        footer={footer}
      >
        <Text role="heading" variant="title">
          {t('receipts.export.title')}
        </Text>
        {/* Above the picker, so that its arrows stay under the finger when this appears. */}
        {draftCount > 0 && (
          <Banner
            tone="warning"
            icon={Info}
            message={t('receipts.export.draftsLeftOut', { count: draftCount })}
          />
        )}
        <ControlsLockContext value={progress !== null}>
          <PeriodPicker
            period={period}
            today={today}
            summary={formatSummary(receipts)}
            onChange={setPeriod}
            onPressDate={setEditedBound}
          />
          <ListGroup>
            {FORMAT_OPTIONS.map(({ value, ...tile }) => (
              <ListRow
                key={value}
                {...tile}
                role="radio"
                aria-checked={value === format}
                title={t(`receipts.export.formats.${value}.title`)}
                subtitle={t(`receipts.export.formats.${value}.description`)}
                trailing={
                  value === format ? (
                    <Icon glyph={CircleCheck} size={24} color="accent" />
                  ) : (
                    <Icon glyph={Circle} size={24} color="muted" />
                  )
                }
                onPress={() => setFormat(value)}
              />
            ))}
          </ListGroup>
        </ControlsLockContext>
      </Sheet>
      <DatePicker
        isOpen={editedBound !== null}
        title={t(`receipts.export.${editedBound ?? 'from'}`)}
        confirmLabel={t('common.done')}
        date={period[editedBound ?? 'from']}
        maximumDate={today}
        onConfirm={date => editedBound && setPeriod(setBound(period, editedBound, date))}
        onClose={() => setEditedBound(null)}
      />
    </>
  );
}
