import Users from 'lucide-react-native/icons/users';
import { AcceptInviteScreen } from '../screens/AcceptInviteScreen';
import { CreateTeamScreen } from '../screens/CreateTeamScreen';
import { InviteMemberScreen } from '../screens/InviteMemberScreen';
import { TeamDetailScreen } from '../screens/TeamDetailScreen';
import { TeamsScreen } from '../screens/TeamsScreen';
import { useReceivedInviteCount } from '../teams/invites/use-received-invites';
import { TeamsProvider } from '../teams/TeamsProvider';
import type { AppModule } from './app-module';

export const teamsModule: AppModule = {
  illustration: 'people',
  tab: {
    name: 'Teams',
    icon: Users,
    component: TeamsScreen,
    useBadgeCount: useReceivedInviteCount,
  },
  screens: {
    CreateTeam: CreateTeamScreen,
    TeamDetail: TeamDetailScreen,
    InviteMember: InviteMemberScreen,
    AcceptInvite: AcceptInviteScreen,
  },
  linkPaths: { TeamDetail: 'teams/:teamId', AcceptInvite: 'invites/:token' },
  Provider: TeamsProvider,
};
