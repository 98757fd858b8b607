import { z } from 'zod';
import { createSingleLineSchema, defineEndpoint, idSchema } from '../common';
import { conversationParamsSchema, conversationSchema } from './conversations';
import { GROUP_MAX_MEMBER_COUNT, GROUP_NAME_LENGTH } from './limits';

export const groupDetailsSchema = z.object({ name: createSingleLineSchema(GROUP_NAME_LENGTH) });
export type GroupDetails = z.infer<typeof groupDetailsSchema>;

/** Contacts of the caller, without the caller. */
const memberIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(GROUP_MAX_MEMBER_COUNT - 1);

export const newGroupSchema = groupDetailsSchema.extend({
  /** A repeat with this id creates no second group, and applies its own name and members. */
  id: idSchema.optional(),
  memberIds: memberIdsSchema,
  isAiEnabled: z.boolean().optional(),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

const memberParamsSchema = conversationParamsSchema.extend({ userId: idSchema });

export const createGroupEndpoint = defineEndpoint({
  method: 'post',
  path: '/groups',
  summary: 'Create a group with the caller as its admin',
  body: newGroupSchema,
  response: conversationSchema,
});

export const renameGroupEndpoint = defineEndpoint({
  method: 'patch',
  path: '/groups/{conversationId}',
  summary: 'Rename a group (admins)',
  params: conversationParamsSchema,
  body: groupDetailsSchema,
});

export const setGroupPhotoEndpoint = defineEndpoint({
  method: 'put',
  path: '/groups/{conversationId}/photo',
  summary: "Set a group's photo to an uploaded avatar, or remove it (admins)",
  params: conversationParamsSchema,
  body: z.object({ avatarId: idSchema.nullable() }),
});

export const addGroupMembersEndpoint = defineEndpoint({
  method: 'post',
  path: '/groups/{conversationId}/members',
  summary: "Add the caller's contacts to a group (admins)",
  params: conversationParamsSchema,
  body: z.object({ memberIds: memberIdsSchema }),
});

export const removeGroupMemberEndpoint = defineEndpoint({
  method: 'delete',
  path: '/groups/{conversationId}/members/{userId}',
  summary: "Remove a member (admins), or leave the group with the caller's own id",
  params: memberParamsSchema,
});

export const addGroupAdminEndpoint = defineEndpoint({
  method: 'put',
  path: '/groups/{conversationId}/admins/{userId}',
  summary: 'Make a member an admin (admins)',
  params: memberParamsSchema,
});
