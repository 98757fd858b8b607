import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { AiConsentSheet } from '../../assistant/AiConsentSheet';
import { useStoreSelector } from '../../state/use-store-selector';
import { useScanQueue } from './use-scans';

/** Requests consent once for all the scans that need it, while its screen is focused. */
export function ScanConsentSheet(): ReactElement {
  const scanQueue = useScanQueue();
  const isFocused = useIsFocused();
  const needsConsent = useStoreSelector(scanQueue.scans, scans =>
    scans.some(scan => hasErrorCode(scan.error, 'ai_consent_required')),
  );
  return (
    <AiConsentSheet
      isOpen={needsConsent && isFocused}
      onConsent={() => scanQueue.retryScansWithError('ai_consent_required')}
      onClose={() => scanQueue.declineConsent()}
    />
  );
}
