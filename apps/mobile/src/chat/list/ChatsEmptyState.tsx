import { EmptyState } from '@wardroom/design';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FindPeopleButtons } from '../groups/contacts/FindPeopleButtons';

export function ChatsEmptyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MessageCircleMore}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
    >
      <FindPeopleButtons />
    </EmptyState>
  );
}
