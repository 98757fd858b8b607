import { SECOND_MS } from '@wardroom/contracts/common';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import { useHasElapsed } from '../../shell/use-has-elapsed';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import { StatusStrip } from './StatusStrip';

/** A routine reconnection is over sooner, and shows nothing. */
const CONNECTING_DELAY_MS = 2 * SECOND_MS;

export function ConnectionStrip({ offlineText }: { offlineText?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSocketReady = useStore(useServices().socket.isReady);
  if (!isOnline)
    return (
      <StatusStrip
        icon={WifiOff}
        tone="warning"
        text={offlineText ?? t('chat.conversation.offline')}
      />
    );
  return isSocketReady ? <SyncFailureStrip /> : <ConnectingStrip />;
}

function ConnectingStrip(): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useHasElapsed(CONNECTING_DELAY_MS);
  if (!isVisible) return null;
  return <StatusStrip icon={RefreshCw} tone="muted" text={t('chat.conversation.connecting')} />;
}

/** Shows from a failed catch-up until a retry succeeds. Without a connection, nothing retries. */
export function SyncFailureStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { sync, services } = useChatEngine();
  const hasFailed = useStoreSelector(sync.status, ({ error }) => error !== null);
  const isSocketReady = useStore(services.socket.isReady);
  if (!hasFailed || !isSocketReady) return null;
  return <StatusStrip icon={CloudAlert} tone="warning" text={t('chat.conversation.syncFailed')} />;
}
