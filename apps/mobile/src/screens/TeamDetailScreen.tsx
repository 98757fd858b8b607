import { EmptyState, Screen } from '@wardroom/design';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/api-error';
import { TeamComputersCard } from '../computers/TeamComputersCard';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { TeamChange } from '../teams/detail/team-change';
import { TeamChangeSheet } from '../teams/detail/TeamChangeSheet';
import { TeamMenu } from '../teams/detail/TeamMenu';
import { TeamOverview } from '../teams/detail/TeamOverview';
import { ShowTeamsButton } from '../teams/ShowTeamsButton';
import { TeamChatCard } from '../teams/TeamChat';
import { useTeamDetail } from '../teams/use-teams';

export function TeamDetailScreen({ route }: ScreenProps<'TeamDetail'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const query = useTeamDetail(teamId);
  const [change, setChange] = useState<TeamChange | null>(null);
  const hasAccess = !hasErrorCode(query.error, 'not_found');

  return (
    <Screen>
      <ScreenHeader title={t('teams.title')}>
        {hasAccess && query.data && <TeamMenu team={query.data} onSelectChange={setChange} />}
      </ScreenHeader>
      {hasAccess ? (
        <TeamOverview query={query} onSelectChange={setChange}>
          <TeamChatCard teamId={teamId} />
          <TeamComputersCard teamId={teamId} />
        </TeamOverview>
      ) : (
        <EmptyState
          icon={UserX}
          tone="muted"
          title={t('teams.detail.unavailable.title')}
          message={t('teams.detail.unavailable.message')}
        >
          <ShowTeamsButton />
        </EmptyState>
      )}
      <TeamChangeSheet teamId={teamId} change={change} onClose={() => setChange(null)} />
    </Screen>
  );
}
