import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkForm } from '../computers/link/LinkForm';
import { useComputerList } from '../computers/use-computer-list';
import type { ScreenProps } from './routes';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useTeams } from '../teams/use-teams';

export function LinkProviderScreen({ route }: ScreenProps<'LinkProvider'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const teamName = useTeams().data?.find(team => team.id === teamId)?.name ?? '';
  const query = useComputerList(teamId);
  return (
    <Screen>
      <ScreenHeader
        title={t(query.data?.links[0] ? 'computers.link.manage' : 'computers.link.title')}
        subtitle={teamName}
      />
      {query.data ? (
        <LinkForm teamId={teamId} teamName={teamName} currentLink={query.data.links[0] ?? null} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
