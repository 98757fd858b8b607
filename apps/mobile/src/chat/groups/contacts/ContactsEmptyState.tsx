import { EmptyState } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FindPeopleButtons } from './FindPeopleButtons';

interface ContactsEmptyStateProps {
  searchText: string;
  hasContacts: boolean;
}

export function ContactsEmptyState({
  searchText,
  hasContacts,
}: ContactsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (hasContacts && searchText !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('groups.contacts.noMatches.title')}
        message={t('groups.contacts.noMatches.message', { searchText })}
      />
    );
  }
  const state = hasContacts ? 'allExcluded' : 'empty';
  return (
    <EmptyState
      icon={Users}
      title={t(`groups.contacts.${state}.title`)}
      message={t(`groups.contacts.${state}.message`)}
    >
      <FindPeopleButtons />
    </EmptyState>
  );
}
