import {
  createTeamEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  listTeamsEndpoint,
} from '@wardroom/contracts/teams';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { handleEndpoint } from '../http/route';
import { createTeam, deleteTeam, getTeamDetail, listTeams } from './teams';

export function createTeamsModule(context: ServerContext): DomainModule {
  return {
    routes: [
      handleEndpoint(listTeamsEndpoint, ({ caller }) => listTeams(context.database, caller.userId)),
      handleEndpoint(createTeamEndpoint, ({ caller, body }) =>
        createTeam(context, caller.userId, body.name),
      ),
      handleEndpoint(getTeamEndpoint, ({ caller, params }) =>
        getTeamDetail(context, caller.userId, params.teamId),
      ),
      handleEndpoint(deleteTeamEndpoint, ({ caller, params }) =>
        deleteTeam(context, caller.userId, params.teamId),
      ),
    ],
  };
}
