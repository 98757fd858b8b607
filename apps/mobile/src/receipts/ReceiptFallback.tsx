import { radius, Screen, ScreenBody, Skeleton, SkeletonRows } from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '../shell/NotFoundState';
import { ScreenHeader } from '../shell/ScreenHeader';

interface ReceiptFallbackProps {
  isMissing: boolean;
}

/** Replaces a screen whose receipt is loading or has been deleted. */
export function ReceiptFallback({ isMissing }: ReceiptFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      {isMissing ? (
        <NotFoundState
          icon={ReceiptText}
          title={t('receipts.detail.missingTitle')}
          message={t('receipts.detail.missingMessage')}
        />
      ) : (
        <ScreenBody>
          <SkeletonRows rowCount={1} />
          <Skeleton height={200} borderRadius={radius.card} />
        </ScreenBody>
      )}
    </Screen>
  );
}
