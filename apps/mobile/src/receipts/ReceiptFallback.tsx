import { useNavigation } from '@react-navigation/native';
import {
  Button,
  EmptyState,
  radius,
  Screen,
  ScreenBody,
  Skeleton,
  SkeletonRows,
} from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../shell/ScreenHeader';

interface ReceiptFallbackProps {
  isMissing: boolean;
}

/** Replaces a screen whose receipt is loading or has been deleted. */
export function ReceiptFallback({ isMissing }: ReceiptFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      {isMissing ? (
        <EmptyState
          icon={ReceiptText}
          tone="muted"
          title={t('receipts.detail.missingTitle')}
          message={t('receipts.detail.missingMessage')}
        >
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      ) : (
        <ScreenBody>
          <SkeletonRows rowCount={1} />
          <Skeleton height={200} borderRadius={radius.card} />
        </ScreenBody>
      )}
    </Screen>
  );
}
