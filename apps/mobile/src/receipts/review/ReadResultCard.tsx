import type { Receipt } from '@wardroom/contracts/receipts';
import { Icon, ListGroup, ListRow, TextButton, useIsLargeText } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { useIsOnline } from '../../services/api-hooks';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { getErrorMessage } from '../../i18n/error-message';
import { ReceiptPhoto } from '../ReceiptPhoto';

interface ReadResultCardProps {
  receipt: Receipt;
  readError: Error | null;
  /** Omitted once the user has typed, because a read replaces the form. */
  onRead?: () => void;
}

const TITLE_KEYS_BY_STATE = {
  uploading: 'enterDetails',
  reading: 'enterDetails',
  failed: 'readFailed',
  review: 'checkDetails',
  confirmed: 'checkDetails',
} as const;

/** The photo, and why the form below it is filled in or empty. */
export function ReadResultCard({ receipt, readError, onRead }: ReadResultCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { state } = receipt;
  const photoStatus = useAttachmentUri(receipt.imageId).status;

  function getSubtitle(): string {
    if (readError) return getErrorMessage(readError);
    if (state === 'failed') return t('receipts.review.readFailedHint');
    if (photoStatus === 'offline' || photoStatus === 'failed')
      return t(`receipts.photo.${photoStatus}`);
    return t('receipts.review.compareHint');
  }

  function renderTrailing(): ReactNode {
    if (state === 'review')
      return !isLargeText && <Icon glyph={Sparkles} color="accentSecondary" />;
    const isUnavailable = hasErrorCode(readError, 'ai_unavailable', 'receipt_read_limit_reached');
    if (!onRead || !isOnline || isUnavailable || state === 'confirmed') return null;
    const isRetry = state === 'failed' || readError !== null;
    return (
      <TextButton label={t(isRetry ? 'common.retry' : 'receipts.review.read')} onPress={onRead} />
    );
  }

  return (
    <ListGroup>
      <ListRow
        leading={<ReceiptPhoto receipt={receipt} size="small" />}
        title={t(`receipts.review.${TITLE_KEYS_BY_STATE[state]}`)}
        subtitle={getSubtitle()}
        trailing={renderTrailing()}
      />
    </ListGroup>
  );
}
