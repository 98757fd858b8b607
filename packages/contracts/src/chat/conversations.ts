import { z } from 'zod';
import { defineEndpoint, idSchema, publicProfileSchema, timestampSchema } from '../common';
import { MESSAGE_EXPIRY_DAYS } from './limits';
import { messageSchema, sequenceSchema } from './messages';
import { conversationPreferencesSchema, preferenceUpdateSchema } from './preferences';

export const CONVERSATION_KINDS = ['direct', 'group', 'ai'] as const;

export const MEMBER_ROLES = ['admin', 'member'] as const;

const conversationMemberSchema = publicProfileSchema.extend({ role: z.enum(MEMBER_ROLES) });
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

/**
 * Only a direct conversation can be other than `allowed`. Blocks are left out, so that a blocked
 * user cannot detect one: the send is rejected with `message_not_allowed`.
 */
const sendPermissionSchema = z.enum(['allowed', 'request_required', 'peer_deleted']);
export type SendPermission = z.infer<typeof sendPermissionSchema>;

/** The caller's view of a conversation. `lastMessage` and `unreadCount` are as of `sequence`. */
export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(CONVERSATION_KINDS),
  /** Null unless it is a group. */
  name: z.string().nullable(),
  /** A group's photo. */
  avatarId: idSchema.nullable(),
  /** Set on a team's group, whose name, members and admins follow the team. */
  teamId: idSchema.optional(),
  /** Set while AI is on. Only messages that were sent after it can reach the model. */
  aiEnabledAt: timestampSchema.optional(),
  /** Longest-standing first, the caller included. A deleted peer has an empty `displayName`. */
  members: z.array(conversationMemberSchema),
  sendPermission: sendPermissionSchema,
  ...conversationPreferencesSchema.shape,
  /** New messages expire this many days after they are sent. Null keeps them. */
  expiryDays: z.int().nullable(),
  /** In a group, everyone whom the caller has blocked. Their messages are never unread. */
  blockedUserIds: z.array(idSchema),
  /** Changes with the name, the members and every setting, and not with messages. */
  detailsHash: z.string(),
  /** The sequence number of the latest change, or 0. */
  sequence: sequenceSchema,
  /** The newest message that is not hidden. */
  lastMessage: messageSchema.nullable(),
  /** For a system message, the user whom it is about. They may have left, and not be in `members`. */
  lastMessageSender: publicProfileSchema.nullable(),
  /** The list's sort key: the time of `lastMessage`, else `joinedAt`. */
  lastMessageAt: timestampSchema,
  /** The caller sees only later messages. It changes when a former member is added again. */
  joinedAt: timestampSchema,
  lastReadAt: timestampSchema,
  /** Every other member has read up to this time. Null while the caller has read receipts off. */
  readByAllAt: timestampSchema.nullable(),
  /** Counts other senders' `sent` messages with `createdAt > lastReadAt`. */
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** AI and disappearing messages: either side of a direct conversation can, and a group's admins. */
export function canChangeSettings(
  { kind, members }: Pick<Conversation, 'kind' | 'members'>,
  userId: string,
): boolean {
  return kind === 'direct' || members.some(({ id, role }) => id === userId && role === 'admin');
}

export const conversationParamsSchema = z.object({ conversationId: idSchema });

export const listConversationsEndpoint = defineEndpoint({
  method: 'get',
  path: '/conversations',
  summary: "List the caller's conversations by id, an order that new messages do not change",
  query: z.object({ cursor: idSchema.optional() }),
  response: z.object({
    conversations: z.array(conversationSchema),
    nextCursor: idSchema.nullable(),
  }),
});

export const getConversationEndpoint = defineEndpoint({
  method: 'get',
  path: '/conversations/{conversationId}',
  summary: 'Get one conversation',
  params: conversationParamsSchema,
  response: conversationSchema,
});

export const updateConversationPreferencesEndpoint = defineEndpoint({
  method: 'patch',
  path: '/conversations/{conversationId}/preferences',
  summary: "Mute, pin or archive a conversation on all of the caller's devices",
  params: conversationParamsSchema,
  body: preferenceUpdateSchema,
});

export const setMessageExpiryEndpoint = defineEndpoint({
  method: 'put',
  path: '/conversations/{conversationId}/expiry',
  summary:
    'Set after how many days new messages disappear, or null to keep them (admins in a group)',
  params: conversationParamsSchema,
  body: z.object({ expiryDays: z.literal(MESSAGE_EXPIRY_DAYS).nullable() }),
});

export const openDirectConversationEndpoint = defineEndpoint({
  method: 'post',
  path: '/conversations/direct',
  summary: 'Get the direct conversation with a user, creating it if that user is a contact',
  body: z.object({ peerId: idSchema }),
  response: conversationSchema,
});

export const joinTeamConversationEndpoint = defineEndpoint({
  method: 'post',
  path: '/teams/{teamId}/conversation/join',
  summary: "Get a team's conversation, joining it if the caller is not in it",
  params: z.object({ teamId: idSchema }),
  response: conversationSchema,
});

export const setConversationAiEndpoint = defineEndpoint({
  method: 'put',
  path: '/conversations/{conversationId}/ai',
  summary: 'Turn AI on or off (admins, in a group)',
  params: conversationParamsSchema,
  body: z.object({ isEnabled: z.boolean() }),
});
