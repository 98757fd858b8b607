import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';
import { TEAM_NAME_LENGTH } from './limits';
import { assignableRoleSchema, teamRoleSchema } from './roles';

export const teamParamsSchema = z.object({ teamId: idSchema });

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The caller's role. */
  role: teamRoleSchema,
  memberCount: z.int(),
});
export type Team = z.infer<typeof teamSchema>;

const teamMemberSchema = publicProfileSchema.extend({
  email: z.string(),
  role: teamRoleSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamInviteSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: assignableRoleSchema,
  expiresAt: timestampSchema,
});
export type TeamInvite = z.infer<typeof teamInviteSchema>;

const teamDetailSchema = teamSchema.extend({
  members: z.array(teamMemberSchema),
  /** The pending invites. */
  invites: z.array(teamInviteSchema),
});
export type TeamDetail = z.infer<typeof teamDetailSchema>;

const teamNameSchema = z.object({ name: createSingleLineSchema(TEAM_NAME_LENGTH) });

export const newTeamSchema = teamNameSchema.extend({
  /** A repeat with this id creates no second team, and applies its own name. */
  id: idSchema.optional(),
});
export type NewTeam = z.infer<typeof newTeamSchema>;

const ownershipTransferSchema = z.object({
  teamId: idSchema,
  teamName: z.string(),
  /** Null when the owner is the only member, so that the team would be deleted. */
  successor: publicProfileSchema.nullable(),
});
export type OwnershipTransfer = z.infer<typeof ownershipTransferSchema>;

export const listTeamsEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams',
  summary: "List the caller's teams, in the order joined",
  response: z.array(teamSchema),
});

export const createTeamEndpoint = defineEndpoint({
  method: 'post',
  path: '/teams',
  summary: 'Create a team that the caller owns',
  body: newTeamSchema,
  response: teamSchema,
});

export const getTeamEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams/{teamId}',
  summary: 'Get a team with its members and pending invites',
  params: teamParamsSchema,
  response: teamDetailSchema,
});

export const renameTeamEndpoint = defineEndpoint({
  method: 'patch',
  path: '/teams/{teamId}',
  summary: 'Rename a team and its conversation (owner, admin)',
  params: teamParamsSchema,
  body: teamNameSchema,
});

export const deleteTeamEndpoint = defineEndpoint({
  method: 'delete',
  path: '/teams/{teamId}',
  summary: 'Delete a team (owner)',
  params: teamParamsSchema,
});

export const listOwnershipTransfersEndpoint = defineEndpoint({
  method: 'get',
  path: '/team-successions',
  summary: "List who would own each of the caller's teams after account deletion",
  response: z.array(ownershipTransferSchema),
});

/** Sent to the members, including one who has just been removed, when a team changes or is deleted. */
export const teamUpdatedEvent = defineEvent('team.updated', { teamId: idSchema });
export type TeamUpdatedEvent = z.infer<typeof teamUpdatedEvent>;
