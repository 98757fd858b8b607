import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { TEAM_MANAGER_ROLES, type TeamDetail } from '@wardroom/contracts/teams';
import {
  Avatar,
  Button,
  Column,
  ListGroup,
  radius,
  Row,
  ScreenBody,
  ScreenFooter,
  Skeleton,
  SkeletonRows,
  Text,
} from '@wardroom/design';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamComputersCard } from '../../computers/TeamComputersCard';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { formatTeamSummary } from '../format';
import { MemberList } from './MemberList';
import { PendingInviteList } from './PendingInviteList';
import type { TeamChange } from './team-change';

interface TeamOverviewProps {
  query: UseQueryResult<TeamDetail>;
  onSelectChange: (change: TeamChange) => void;
}

const AVATAR_SIZE = 60;

export function TeamOverview({ query, onSelectChange }: TeamOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = query.data;
  if (!team) return <QueryFallback query={query} skeleton={<TeamSkeleton />} />;
  const isManager = TEAM_MANAGER_ROLES.includes(team.role);

  return (
    <>
      <ScreenBody refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        <StaleDataBanner query={query} />
        <Row gap="lg">
          <Avatar id={team.id} name={team.name} shape="square" size={AVATAR_SIZE} />
          <Column isFlexible>
            <Text role="heading" variant="title">
              {team.name}
            </Text>
            <Text color="muted">{formatTeamSummary(team)}</Text>
          </Column>
        </Row>
        <TeamComputersCard teamId={team.id} />
        <MemberList team={team} onSelectChange={onSelectChange} />
        {team.invites.length > 0 && (
          <PendingInviteList
            invites={team.invites}
            canRevoke={isManager}
            onSelectChange={onSelectChange}
          />
        )}
      </ScreenBody>
      {isManager && (
        <ScreenFooter>
          <Button
            label={t('teams.invite.title')}
            icon={UserPlus}
            onPress={() => navigation.navigate('InviteMember', { teamId: team.id })}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function TeamSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={1} avatarSize={AVATAR_SIZE} />
      <Skeleton height={88} borderRadius={radius.card} />
      <ListGroup>
        <SkeletonRows rowCount={4} />
      </ListGroup>
    </>
  );
}
