import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { TEAM_MANAGER_ROLES, type TeamDetail } from '@wardroom/contracts/teams';
import {
  Avatar,
  Button,
  ListGroup,
  MediaObject,
  radius,
  Row,
  ScreenFooter,
  Skeleton,
  SkeletonRows,
  Text,
} from '@wardroom/design';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { formatTeamSummary } from '../format';
import { MemberList } from '../../discovery/list/MemberList';
import { MemberMenu } from './MemberMenu';
import { PendingInviteList } from './PendingInviteList';
import type { TeamChange } from './team-change';

interface TeamOverviewProps {
  query: UseQueryResult<TeamDetail>;
  onSelectChange: (change: TeamChange) => void;
  /** The cards below the team's name. */
  children: ReactNode;
}

const AVATAR_SIZE = 60;

export function TeamOverview({ query, onSelectChange, children }: TeamOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const team = query.data;
  if (!team) return <QueryFallback query={query} skeleton={<TeamSkeleton />} />;
  const isManager = TEAM_MANAGER_ROLES.includes(team.role);

  return (
    <>
      <MemberList
        members={team.members}
        onSelectMember={setSelectedId}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        header={
          <>
            <StaleDataBanner query={query} />
            <TeamHeading team={team} />
            {children}
          </>
        }
        footer={
          team.invites.length > 0 && (
            <PendingInviteList
              invites={team.invites}
              canRevoke={isManager}
              onSelectChange={onSelectChange}
            />
          )
        }
      />
      <MemberMenu
        member={team.members.find(({ id }) => id === selectedId) ?? null}
        ownRole={team.role}
        onClose={() => setSelectedId(null)}
        onSelectChange={onSelectChange}
      />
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

function TeamHeading({ team }: { team: TeamDetail }): ReactElement {
  return (
    <MediaObject
      gap="lg"
      leading={<Avatar id={team.id} name={team.name} shape="square" size={AVATAR_SIZE} />}
    >
      <Text role="heading" variant="title">
        {team.name}
      </Text>
      <Text color="muted">{formatTeamSummary(team)}</Text>
    </MediaObject>
  );
}

function TeamSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="lg">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.card} />
        <Skeleton width="50%" height={20} />
      </Row>
      <Skeleton height={70} borderRadius={radius.card} />
      <Skeleton height={88} borderRadius={radius.card} />
      <ListGroup title={t('members.title')}>
        <SkeletonRows rowCount={4} />
      </ListGroup>
    </>
  );
}
