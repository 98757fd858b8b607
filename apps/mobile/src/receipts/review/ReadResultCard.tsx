import type { Receipt } from '@wardroom/contracts/receipts';
import { Icon, ListGroup, ListRow, TextButton } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { ReceiptPhoto } from '../ReceiptPhoto';

interface ReadResultCardProps {
  receipt: Receipt;
  readError: Error | null;
  /** Omitted once the user has typed, because a read replaces the form. */
  onRead?: () => void;
}

const TEXT_KEYS_BY_STATE = {
  uploading: { title: 'enterDetails', hint: 'compareHint' },
  reading: { title: 'enterDetails', hint: 'compareHint' },
  failed: { title: 'readFailed', hint: 'readFailedHint' },
  review: { title: 'checkDetails', hint: 'compareHint' },
  confirmed: { title: 'checkDetails', hint: 'compareHint' },
} as const;

/** The photo, and why the form below it is filled in or empty. */
export function ReadResultCard({ receipt, readError, onRead }: ReadResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { state } = receipt;
  const { title, hint } = TEXT_KEYS_BY_STATE[state];

  function renderTrailing(): ReactNode {
    if (state === 'review') return <Icon glyph={Sparkles} color="accentSecondary" />;
    const isUnavailable = hasErrorCode(readError, 'ai_unavailable', 'receipt_read_limit_reached');
    if (!onRead || isUnavailable || state === 'confirmed') return null;
    const isRetry = state === 'failed' || readError !== null;
    return (
      <TextButton label={t(isRetry ? 'common.retry' : 'receipts.review.read')} onPress={onRead} />
    );
  }

  return (
    <ListGroup>
      <ListRow
        leading={<ReceiptPhoto receipt={receipt} size="small" />}
        title={t(`receipts.review.${title}`)}
        subtitle={getOptionalErrorMessage(readError) ?? t(`receipts.review.${hint}`)}
        trailing={renderTrailing()}
      />
    </ListGroup>
  );
}
