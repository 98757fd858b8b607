import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { canManageProviderLink } from '@wardroom/contracts/computers';
import type { Team } from '@wardroom/contracts/teams';
import { Button, EmptyState } from '@wardroom/design';
import Cloud from 'lucide-react-native/icons/cloud';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function NoTeamState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Users}
      title={t('computers.list.noTeam.title')}
      message={t('computers.list.noTeam.message')}
    >
      <Button
        label={t('computers.list.noTeam.action')}
        icon={Plus}
        onPress={() => navigation.navigate('CreateTeam', { next: 'back' })}
      />
    </EmptyState>
  );
}

export function NoLinkState({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLink = canManageProviderLink(team.role);
  const params = { teamId: team.id };
  return (
    <EmptyState
      icon={Plug}
      title={t('computers.list.noLink.title')}
      message={t(canLink ? 'computers.list.noLink.owner' : 'computers.list.noLink.nonOwner')}
    >
      {canLink ? (
        <Button
          label={t('providers.add')}
          onPress={() => navigation.navigate('ProviderAccounts', params)}
        />
      ) : (
        <Button
          label={t('computers.list.noLink.action')}
          variant="secondary"
          onPress={() => navigation.navigate('TeamDetail', params)}
        />
      )}
    </EmptyState>
  );
}

export function NoComputersState({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Cloud}
      title={t('computers.list.noComputers.title')}
      message={t('computers.list.noComputers.message')}
    >
      <Button
        label={t('computers.list.noComputers.action')}
        variant="secondary"
        isLoading={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}

export function NoMatchesState({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title={t('computers.list.noMatches.title')}
      message={t('computers.list.noMatches.message')}
    >
      <Button label={t('computers.list.noMatches.action')} variant="secondary" onPress={onReset} />
    </EmptyState>
  );
}
