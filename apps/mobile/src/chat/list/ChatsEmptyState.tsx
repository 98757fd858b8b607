import { EmptyState, SkeletonRows } from '@wardroom/design';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscoverPeopleButton } from '../../discovery/DiscoverPeopleButton';
import { QueryFallback } from '../../shell/QueryFallback';
import { useStore } from '../../state/store';
import { useChatEngine } from '../ChatProvider';
import { ROW_AVATAR_SIZE } from './PreviewRow';

/** An empty database means that there are no conversations only after the first sync. */
export function ChatsEmptyState({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useChatEngine();
  const { syncedAtMs, isSyncing, error } = useStore(sync.status);
  if (syncedAtMs === null) {
    return (
      <QueryFallback
        query={{ error, isFetching: isSyncing, refetch: () => sync.syncAllConversations() }}
        skeleton={<SkeletonRows rowCount={7} avatarSize={ROW_AVATAR_SIZE} />}
      />
    );
  }
  return (
    <EmptyState
      icon={MessageCircleMore}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
    >
      <DiscoverPeopleButton />
      {children}
    </EmptyState>
  );
}
