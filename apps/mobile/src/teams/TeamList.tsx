import { useNavigation } from '@react-navigation/native';
import type { Team } from '@wardroom/contracts/teams';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  PressableCard,
  ScreenBody,
  SectionHeader,
  SkeletonRows,
  spacing,
} from '@wardroom/design';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PullToRefresh } from '../shell/PullToRefresh';
import { QueryFallback } from '../shell/QueryFallback';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { formatTeamSummary } from './format';
import { InviteCard } from './invites/InviteCard';
import { useReceivedInvites } from './invites/use-received-invites';
import { useRefreshTeams, useTeams } from './use-teams';

interface TeamListProps {
  renderTeamStatus: (teamId: string) => ReactNode;
}

const AVATAR_SIZE = 48;

export function TeamList({ renderTeamStatus }: TeamListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshTeams = useRefreshTeams();
  const query = useTeams();
  const teams = query.data;
  const invites = useReceivedInvites().data ?? [];
  const hasInvites = invites.length > 0;

  if (!teams) return <QueryFallback query={query} skeleton={<TeamSkeletons />} />;
  if (teams.length === 0 && !hasInvites) {
    return (
      <EmptyState icon={Users} title={t('teams.empty.title')} message={t('teams.empty.message')}>
        <Button
          label={t('teams.create.title')}
          icon={Plus}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </EmptyState>
    );
  }
  return (
    <ScreenBody refreshControl={<PullToRefresh onRefresh={refreshTeams} />}>
      <StaleDataBanner query={query} />
      {hasInvites && <SectionHeader title={t('teams.received.section')} />}
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {hasInvites && teams.length > 0 && <SectionHeader title={t('teams.yourTeams')} />}
      {teams.map(team => (
        <TeamCard key={team.id} team={team}>
          {renderTeamStatus(team.id)}
        </TeamCard>
      ))}
    </ScreenBody>
  );
}

function TeamCard({ team, children }: { team: Team; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableCard
      style={styles.card}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      <ListRow
        leading={<Avatar id={team.id} name={team.name} shape="square" size={AVATAR_SIZE} />}
        title={team.name}
        subtitle={formatTeamSummary(team)}
        hasChevron
      />
      {children}
    </PressableCard>
  );
}

function TeamSkeletons(): ReactElement[] {
  return [0, 1, 2].map(index => (
    <Card key={index} style={styles.card}>
      <SkeletonRows rowCount={1} avatarSize={AVATAR_SIZE} />
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
