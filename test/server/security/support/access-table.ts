import { randomUUID } from 'node:crypto';
import { createEmailAddress } from '../../../factories/auth';
import * as builders from './request-builders';

export const ROLES = ['anonymous', 'nonMember', 'removed', 'member', 'admin', 'owner'];
/** Stands for any 2xx status, and for a socket event that is handled without an error. */
export const OK = 'ok';

// One status per entry of ROLES. Personal resources belong to the member, which shows that the
// team's admin and owner have no access to them.
const EVERYONE = [OK, OK, OK, OK, OK, OK];
const NO_ONE = [403, 403, 403, 403, 403, 403];
const SIGNED_IN = [401, OK, OK, OK, OK, OK];
const CONTACTS = [401, 403, 403, OK, OK, OK];
const MEMBERS = [401, 404, 404, OK, OK, OK];
const NON_OWNERS = [401, 404, 404, OK, OK, 403];
const MANAGERS = [401, 404, 404, 403, OK, OK];
const OWNER = [401, 404, 404, 403, 403, OK];
const PERSONAL = [401, 404, 404, OK, 404, 404];
const SENDER = [401, 404, 404, OK, 403, 403];
const NON_SENDERS = [401, 404, 404, 400, OK, OK];
const AI_OFF = [401, 404, 404, 403, 403, 403];
const DECLINER = [401, 410, 410, OK, 410, 410];
const INVITEE = [401, 403, 403, OK, 403, 403];

const withBody = body => () => ({ body });
const withQuery = query => () => ({ query });
const withTeammate =
  buildBody =>
  ({ teammate }) => ({ body: buildBody(teammate.id) });
const withForgedSignature = withQuery({
  expires: '9999999999999',
  userId: crypto.randomUUID(),
  signature: 'forged',
});
const UPLOAD = {
  purpose: 'message',
  kind: 'video',
  name: 'a.mp4',
  sizeBytes: 9,
  width: 9,
  durationSec: 9,
};

/** `[route, expectedStatuses, buildRequest?]`. Path parameters default to the scenario's ids. */
export const ROUTE_ROWS = [
  ['GET /health', EVERYONE],
  ['GET /openapi.json', EVERYONE],
  ['GET /.well-known/apple-app-site-association', EVERYONE],
  ['GET /.well-known/assetlinks.json', EVERYONE],

  ['POST /auth/code', EVERYONE, () => ({ body: { email: createEmailAddress() } })],
  ['POST /auth/verify', EVERYONE, builders.buildCodeSignIn],
  ['POST /auth/platform', EVERYONE, builders.buildPlatformSignIn],
  [
    'POST /auth/refresh',
    EVERYONE,
    ({ teammate }) => ({ body: { refreshToken: teammate.signInResult.refreshToken } }),
  ],
  ['POST /auth/revoke', EVERYONE, withBody({ refreshTokenHash: '0'.repeat(64) })],
  ['POST /auth/sign-out', SIGNED_IN],
  ['GET /auth/sessions', SIGNED_IN],
  ['DELETE /auth/sessions/{authSessionId}', PERSONAL, builders.buildMemberSession],
  ['GET /account', SIGNED_IN],
  ['PATCH /account', SIGNED_IN, withBody({ displayName: 'Kai', avatarId: null })],
  ['GET /account/export', SIGNED_IN],
  ['DELETE /account', SIGNED_IN],
  ['GET /delete-account', EVERYONE],
  ['POST /delete-account', Array(ROLES.length).fill(400)], // The request has no form.
  ['GET /unsubscribe/{token}', EVERYONE, builders.buildUnsubscribeLink],
  ['POST /unsubscribe/{token}', EVERYONE, builders.buildUnsubscribeLink],
  ['GET /operator-links', EVERYONE],

  ['GET /teams', SIGNED_IN],
  ['POST /teams', SIGNED_IN, withBody({ name: 'Studio' })],
  ['GET /computer-summaries', SIGNED_IN],
  ['GET /team-successions', SIGNED_IN],
  ['GET /teams/{teamId}', MEMBERS],
  ['PATCH /teams/{teamId}', MANAGERS, withBody({ name: 'Studio' })],
  ['POST /teams/{teamId}/conversation/join', MEMBERS],
  ['DELETE /teams/{teamId}', OWNER],
  ['POST /teams/{teamId}/leave', NON_OWNERS],
  ['PATCH /teams/{teamId}/members/{memberId}', MANAGERS, withBody({ role: 'admin' })],
  ['DELETE /teams/{teamId}/members/{memberId}', OWNER],
  ['POST /teams/{teamId}/members/{memberId}/ownership', OWNER],
  [
    'POST /teams/{teamId}/invites',
    MANAGERS,
    withBody({ email: 'invited@example.com', role: 'admin' }),
  ],
  ['DELETE /teams/{teamId}/invites/{inviteId}', MANAGERS, builders.buildSentInvite],
  ['GET /invites', SIGNED_IN],
  ['GET /invites/{token}', EVERYONE, builders.buildSentInvite],
  ['POST /invites/lookup', INVITEE, builders.buildMemberInvite],
  ['POST /invites/{inviteId}/accept', INVITEE, builders.buildMemberInvite],
  ['POST /invites/{inviteId}/decline', INVITEE, builders.buildMemberInvite],
  ['POST /invites/{inviteId}/restore', DECLINER, builders.buildDeclinedInvite],

  ['GET /teams/{teamId}/usage', MEMBERS, withQuery({ month: '2025-03', computerId: undefined })],
  ['PUT /computers/{computerId}/price', MANAGERS, builders.buildPriceChange],
  ['GET /teams/{teamId}/computers', MEMBERS, withQuery({ refresh: true })],
  ['PUT /teams/{teamId}/provider-links/{linkId}', OWNER, builders.buildProviderCredentials],
  ['DELETE /teams/{teamId}/provider-links/{linkId}', OWNER, builders.buildRunningComputer],
  ['GET /computers/{computerId}', MEMBERS, builders.buildRunningComputer],
  ['GET /computers/{computerId}/cpu-history', MEMBERS, builders.buildRunningComputer],
  ['GET /computers/{computerId}/activity', MEMBERS, builders.buildRunningComputer],
  ['GET /teams/{teamId}/sparklines', MEMBERS, builders.buildSparklinesQuery],
  ['PUT /computers/{computerId}/silence', MANAGERS, builders.buildSilenceChange],
  ['PUT /computers/{computerId}/reservations/{reservationId}', MEMBERS, builders.buildReservation],
  [
    'DELETE /computers/{computerId}/reservations/{reservationId}',
    MANAGERS,
    builders.buildTeammateReservation,
  ],
  ['PUT /computers/{computerId}/start-requests/{requestId}', MEMBERS, builders.buildReservation],
  [
    'GET /computers/{computerId}/start-requests/{requestId}',
    MEMBERS,
    builders.buildTeammateReservation,
  ],
  [
    'DELETE /computers/{computerId}/start-requests/{requestId}',
    MANAGERS,
    builders.buildTeammateReservation,
  ],
  ['PATCH /computers/{computerId}/schedule', MANAGERS, builders.buildSchedule],
  ['DELETE /computers/{computerId}/schedule', MANAGERS, builders.buildRunningComputer],
  ['GET /computer-notices', SIGNED_IN],
  ['GET /alerts', SIGNED_IN],
  ['GET /alerts/{alertId}', MEMBERS, builders.buildAlert],
  ['POST /alerts/{alertId}/acknowledge', MANAGERS, builders.buildAlert],
  ['POST /computers/{computerId}/{action}', MANAGERS, builders.buildRunningComputer],
  ['POST /computers/{computerId}/state/recheck', MANAGERS, builders.buildRunningComputer],

  ['GET /discover', SIGNED_IN, withQuery({ search: 'test', cursor: undefined })],
  ['GET /contacts', SIGNED_IN],
  ['GET /contacts/{userId}', MEMBERS, ({ teammate }) => ({ params: { userId: teammate.id } })],
  ['GET /account/bio', SIGNED_IN],
  ['PUT /account/bio', SIGNED_IN, withBody({ bio: 'Colourist' })],
  ['PUT /contact-link', SIGNED_IN],
  ['DELETE /contact-link', SIGNED_IN],
  ['POST /contact-link/lookup', SIGNED_IN, builders.buildContactLink],
  ['GET /contact/{token}', EVERYONE, builders.buildContactPage],
  ['GET /requests', SIGNED_IN],
  ['POST /requests', SIGNED_IN, withTeammate(toId => ({ toId, note: 'Hello' }))],
  ['POST /requests/{requestId}/accept', PERSONAL, builders.buildMemberChatRequest],
  ['POST /requests/{requestId}/decline', PERSONAL, builders.buildMemberChatRequest],
  ['DELETE /requests/{requestId}/decline', PERSONAL, builders.buildMemberChatRequest],
  ['DELETE /requests/{requestId}', PERSONAL, builders.buildOutgoingChatRequest],
  ['GET /blocks', SIGNED_IN],
  ['PUT /blocks/{userId}', SIGNED_IN],
  ['DELETE /blocks/{userId}', SIGNED_IN],
  [
    'POST /reports',
    SIGNED_IN,
    withTeammate(id => ({ reportedId: id, reason: 'spam', comment: 'Ads' })),
  ],

  ['GET /conversations', SIGNED_IN, withQuery({ cursor: undefined })],
  ['POST /conversations/direct', CONTACTS, withTeammate(peerId => ({ peerId }))],
  ['GET /conversations/{conversationId}', MEMBERS],
  [
    'PATCH /conversations/{conversationId}/preferences',
    MEMBERS,
    withBody({ mutedUntil: '2100-01-01T00:00:00.000Z', isPinned: true }),
  ],
  ['GET /conversations/{conversationId}/messages', MEMBERS, withQuery({ before: undefined })],
  ['GET /conversations/{conversationId}/changes', MEMBERS, withQuery({ after: 0 })],
  ['GET /conversation-versions', SIGNED_IN, withQuery({ cursor: undefined })],
  ['PUT /conversations/{conversationId}/expiry', MANAGERS, withBody({ expiryDays: 7 })],
  ['GET /messages/{messageId}', MEMBERS],
  [
    'PATCH /messages/{messageId}',
    SENDER,
    withTeammate(userId => ({ body: '@Kai', mentions: [{ userId, offset: 0, length: 4 }] })),
  ],
  ['PUT /messages/{messageId}/reaction', MEMBERS, withBody({ emoji: '👍' })],
  ['DELETE /messages/{messageId}', SENDER],
  ['POST /messages/{messageId}/hide', MEMBERS],
  ['POST /groups', CONTACTS, withTeammate(id => ({ name: 'Crew', memberIds: [id] }))],
  ['PATCH /groups/{conversationId}', MANAGERS, withBody({ name: 'Crew' })],
  ['PUT /groups/{conversationId}/photo', MANAGERS, withBody({ avatarId: null })],
  ['POST /groups/{conversationId}/members', MANAGERS, withTeammate(id => ({ memberIds: [id] }))],
  ['DELETE /groups/{conversationId}/members/{userId}', MANAGERS, builders.buildGroupMember],
  ['PUT /groups/{conversationId}/admins/{userId}', MANAGERS],
  ['PUT /conversations/{conversationId}/ai', MANAGERS, withBody({ isEnabled: true })],
  [
    'POST /messages/{messageId}/report',
    NON_SENDERS,
    withBody({ reason: 'spam', includesText: true }),
  ],
  ['GET /assistant', SIGNED_IN],
  ['DELETE /assistant/messages', SIGNED_IN],

  ['POST /attachments', SIGNED_IN, withBody(UPLOAD)],
  ['GET /attachments/{attachmentId}/link', MEMBERS, withQuery({ variant: 'original' })],
  ['PUT /attachments/{attachmentId}/content', NO_ONE, withForgedSignature],
  ['PUT /attachments/{attachmentId}/poster', NO_ONE, withForgedSignature],
  ['GET /attachments/{attachmentId}/content/{variant}', NO_ONE, withForgedSignature],

  ['GET /receipts', SIGNED_IN, withQuery({ after: 0 })],
  ['POST /receipts', PERSONAL, builders.buildMemberReceiptImage],
  ['POST /receipts/{receiptId}/read', PERSONAL, builders.buildMemberReceipt],
  ['PUT /receipts/{receiptId}', PERSONAL, builders.buildMemberReceiptDetails],
  ['PATCH /receipts/{receiptId}', PERSONAL, builders.buildMemberReceiptDetails],
  ['GET /receipts/export', SIGNED_IN, withQuery({ from: '2024-01-01', to: '2024-12-31' })],
  ['DELETE /receipts/{receiptId}', PERSONAL, builders.buildMemberReceipt],
];

const buildQuestion = () => ({ clientId: randomUUID(), body: 'Hello' });
const buildMessage = ({ ids: { conversationId } }) => ({
  ...buildQuestion(),
  conversationId,
  attachmentId: null,
});
const buildAiTask = ({ ids: { conversationId } }) => ({
  clientId: randomUUID(),
  task: { kind: 'summarize', conversationId },
  language: 'en',
});
const buildRead = ({ ids: { conversationId, messageId } }) => ({ conversationId, messageId });

/** `[type, expectedStatuses, replyType, buildFields?]`. `replyType` is null if success is silent. */
export const EVENT_ROWS = [
  ['ping', SIGNED_IN, 'pong'],
  ['message.send', MEMBERS, 'message.ack', buildMessage],
  ['read', MEMBERS, 'conversation.read', buildRead],
  ['typing', SIGNED_IN, null, ({ ids: { conversationId } }) => ({ conversationId })],
  ['ai.ask', SIGNED_IN, 'ai.done', buildQuestion],
  ['ai.task', AI_OFF, 'ai.done', buildAiTask],
  ['ai.stop', SIGNED_IN, null],
];
