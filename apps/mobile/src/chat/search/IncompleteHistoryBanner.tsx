import { useFocusEffect } from '@react-navigation/native';
import { Banner } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListControls } from '../../discovery/list/ListControls';
import { useIsOnline } from '../../services/api-hooks';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import {
  findIncompleteConversation,
  FOREGROUND_DOWNLOAD,
  startHistoryDownload,
} from './history-download';

interface IncompleteHistoryBannerProps {
  /** Without it, the banner covers every conversation. */
  conversationId?: string;
}

/** Shows while older messages are not on the phone, and downloads them without a limit meanwhile. */
export function IncompleteHistoryBanner({
  conversationId,
}: IncompleteHistoryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const isOnline = useIsOnline();
  const isComplete = useStoreSelector(
    engine.conversations,
    conversations => !findIncompleteConversation(conversations, conversationId),
  );
  useFocusEffect(
    useCallback(
      () => startHistoryDownload(engine, { ...FOREGROUND_DOWNLOAD, conversationId }),
      [engine, conversationId],
    ),
  );

  if (isComplete) return null;
  return (
    <ListControls>
      <Banner
        tone={isOnline ? 'accent' : 'warning'}
        icon={isOnline ? 'spinner' : WifiOff}
        message={t(`conversations.history.${isOnline ? 'downloading' : 'offline'}`)}
        isPinned
      />
    </ListControls>
  );
}
