import { z } from 'zod';
import { defineEndpoint, defineEvent, emailSchema, idSchema, timestampSchema } from '../common';
import { assignableRoleSchema } from './roles';
import { teamInviteSchema, teamParamsSchema, teamSchema } from './teams';

const inviteParamsSchema = z.object({ inviteId: idSchema });

const newInviteSchema = z.object({
  email: emailSchema,
  role: assignableRoleSchema.default('member'),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

/** A pending invite as its recipient sees it. */
const receivedInviteSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  teamName: z.string(),
  inviterName: z.string(),
  role: assignableRoleSchema,
  expiresAt: timestampSchema,
});
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

export const createInviteEndpoint = defineEndpoint({
  method: 'post',
  path: '/teams/{teamId}/invites',
  summary: 'E-mail an invite, replacing any earlier one for the address (owner, admin)',
  params: teamParamsSchema,
  body: newInviteSchema,
  response: teamInviteSchema,
});

export const revokeInviteEndpoint = defineEndpoint({
  method: 'delete',
  path: '/teams/{teamId}/invites/{inviteId}',
  summary: 'Revoke a pending invite (owner, admin)',
  params: teamParamsSchema.extend(inviteParamsSchema.shape),
});

export const listReceivedInvitesEndpoint = defineEndpoint({
  method: 'get',
  path: '/invites',
  summary: "List the pending invites for the caller's e-mail address",
  response: z.array(receivedInviteSchema),
});

export const lookUpInviteEndpoint = defineEndpoint({
  method: 'post',
  path: '/invites/lookup',
  summary: "Get the invite that a link's token names, without consuming it",
  isReadOnly: true,
  body: z.object({ token: z.string() }),
  response: receivedInviteSchema,
});

export const acceptInviteEndpoint = defineEndpoint({
  method: 'post',
  path: '/invites/{inviteId}/accept',
  summary: "Accept an invite for the caller's e-mail address",
  params: inviteParamsSchema,
  response: teamSchema,
});

export const declineInviteEndpoint = defineEndpoint({
  method: 'post',
  path: '/invites/{inviteId}/decline',
  summary: "Decline an invite for the caller's e-mail address",
  params: inviteParamsSchema,
});

export const restoreInviteEndpoint = defineEndpoint({
  method: 'post',
  path: '/invites/{inviteId}/restore',
  summary: 'Undo the decline of an invite, within a minute',
  params: inviteParamsSchema,
});

/** Sent to a user when the pending invites for their e-mail address change. */
export const invitesUpdatedEvent = defineEvent('invites.updated', {});
export type InvitesUpdatedEvent = z.infer<typeof invitesUpdatedEvent>;
