import {
  acceptInviteEndpoint,
  changeTeamRoleEndpoint,
  createInviteEndpoint,
  createTeamEndpoint,
  declineInviteEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  leaveTeamEndpoint,
  listReceivedInvitesEndpoint,
  listTeamsEndpoint,
  listOwnershipTransfersEndpoint,
  lookUpInviteEndpoint,
  removeTeamMemberEndpoint,
  renameTeamEndpoint,
  restoreInviteEndpoint,
  revokeInviteEndpoint,
  transferTeamEndpoint,
} from '@wardroom/contracts/teams';
import type { DomainModule } from '../domain-module';
import { createRoute, type Route } from '../../infrastructure/http/route';
import type { TeamsContext } from './context';
import { acceptInvite, declineInvite, restoreInvite } from './invites/consume-invite';
import { createInviteLinkRoutes } from './invites/link-routes';
import { deleteExpiredInvites } from './invites/pending-invites';
import { listReceivedInvites, lookUpInvite } from './invites/received-invites';
import { createInvite, revokeInvite } from './invites/sent-invites';
import { changeTeamRole, leaveTeam, removeTeamMember, transferTeam } from './members';
import { listOwnershipTransfers } from './ownership-transfers';
import { createTeam, deleteTeam, getTeamDetail, listTeams, renameTeam } from './teams';
import { createTeamsUserDataHandler } from './user-data';

function createTeamRoutes(context: TeamsContext): Route[] {
  return [
    createRoute(listTeamsEndpoint, ({ caller }) => listTeams(context.database, caller.userId)),
    createRoute(createTeamEndpoint, ({ caller, body }) => createTeam(context, caller.userId, body)),
    createRoute(getTeamEndpoint, ({ caller, params }) =>
      getTeamDetail(context, caller.userId, params.teamId),
    ),
    createRoute(renameTeamEndpoint, ({ caller, params, body }) =>
      renameTeam(context, caller.userId, params.teamId, body.name),
    ),
    createRoute(deleteTeamEndpoint, ({ caller, params }) =>
      deleteTeam(context, caller.userId, params.teamId),
    ),
    createRoute(changeTeamRoleEndpoint, ({ caller, params, body }) =>
      changeTeamRole(context, caller.userId, params, body.role),
    ),
    createRoute(removeTeamMemberEndpoint, ({ caller, params }) =>
      removeTeamMember(context, caller.userId, params),
    ),
    createRoute(transferTeamEndpoint, ({ caller, params }) =>
      transferTeam(context, caller.userId, params),
    ),
    createRoute(leaveTeamEndpoint, ({ caller, params }) =>
      leaveTeam(context, caller.userId, params.teamId),
    ),
    createRoute(listOwnershipTransfersEndpoint, ({ caller }) =>
      listOwnershipTransfers(context.database, caller.userId),
    ),
  ];
}

function createInviteRoutes(context: TeamsContext): Route[] {
  return [
    createRoute(createInviteEndpoint, ({ caller, params, body }) =>
      createInvite(context, { ...body, teamId: params.teamId, inviterId: caller.userId }),
    ),
    createRoute(revokeInviteEndpoint, ({ caller, params }) =>
      revokeInvite(context, caller.userId, params),
    ),
    createRoute(listReceivedInvitesEndpoint, ({ caller }) =>
      listReceivedInvites(context, caller.userId),
    ),
    createRoute(lookUpInviteEndpoint, ({ caller, body }) =>
      lookUpInvite(context, caller.userId, body.token),
    ),
    createRoute(acceptInviteEndpoint, ({ caller, params }) =>
      acceptInvite(context, caller.userId, params.inviteId),
    ),
    createRoute(declineInviteEndpoint, ({ caller, params }) =>
      declineInvite(context, caller.userId, params.inviteId),
    ),
    createRoute(restoreInviteEndpoint, ({ caller, params }) =>
      restoreInvite(context, caller.userId, params.inviteId),
    ),
  ];
}

export function createTeamsModule(context: TeamsContext): DomainModule {
  return {
    routes: [
      ...createTeamRoutes(context),
      ...createInviteRoutes(context),
      ...createInviteLinkRoutes(context),
    ],
    userData: createTeamsUserDataHandler(context),
    deleteExpiredData: () => deleteExpiredInvites(context.database, context.clock.now()),
  };
}
