import { z } from 'zod';
import { defineEndpoint, idSchema } from '../common';
import { assignableRoleSchema } from './roles';
import { teamParamsSchema } from './teams';

const teamMemberParamsSchema = teamParamsSchema.extend({ memberId: idSchema });
export type TeamMemberParams = z.infer<typeof teamMemberParamsSchema>;

export const changeTeamRoleEndpoint = defineEndpoint({
  method: 'patch',
  path: '/teams/{teamId}/members/{memberId}',
  summary: 'Switch another user between member and admin (owner, admin)',
  params: teamMemberParamsSchema,
  body: z.object({ role: assignableRoleSchema }),
});

export const removeTeamMemberEndpoint = defineEndpoint({
  method: 'delete',
  path: '/teams/{teamId}/members/{memberId}',
  summary: 'Remove another user from a team (owner)',
  params: teamMemberParamsSchema,
});

export const transferTeamEndpoint = defineEndpoint({
  method: 'post',
  path: '/teams/{teamId}/members/{memberId}/ownership',
  summary: 'Make another member the owner; the caller becomes an admin (owner)',
  params: teamMemberParamsSchema,
});

export const leaveTeamEndpoint = defineEndpoint({
  method: 'post',
  path: '/teams/{teamId}/leave',
  summary: 'Leave a team (admin, member)',
  params: teamParamsSchema,
});
