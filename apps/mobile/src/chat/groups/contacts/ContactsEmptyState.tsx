import { EmptyState } from '@wardroom/design';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FindPeopleButtons } from './FindPeopleButtons';

interface ContactsEmptyStateProps {
  /** True when the user has contacts, all of whom are excluded. */
  hasContacts: boolean;
}

export function ContactsEmptyState({ hasContacts }: ContactsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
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
