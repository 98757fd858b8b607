import { auditEvents } from '@wardroom/server/infrastructure/audit/tables';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createGroup, leaveGroup } from '../../factories/chat';
import { buildRouteRequest, getAllowedUser, sendRouteRequest } from './support/route-requests';
import { createScenario, setUpFullServer } from './support/scenario';

const server = await setUpFullServer();

/** Sends a valid request, and resolves to the number of events it adds that match `condition`. */
async function countAddedEvents(scenario, route, condition) {
  const request = await buildRouteRequest(scenario, route);
  const countBefore = await server.database.$count(auditEvents, condition);
  await sendRouteRequest(server, route, request, getAllowedUser(scenario, route));
  return (await server.database.$count(auditEvents, condition)) - countBefore;
}

it.each(['POST /auth/verify', 'POST /auth/platform'])(
  'records %s as auth_session.created',
  async route => {
    const scenario = await createScenario(server);
    const isSignIn = eq(auditEvents.action, 'auth_session.created');

    expect(await countAddedEvents(scenario, route, isSignIn)).toBe(1);
  },
);

it.each([
  ['POST /auth/sign-out', 'auth_session.revoked'],
  ['DELETE /auth/sessions/{authSessionId}', 'auth_session.revoked'],
  ['POST /invites/{inviteId}/accept', 'invite.accepted'],
  ['PATCH /teams/{teamId}/members/{memberId}', 'team_member.promoted'],
  ['DELETE /teams/{teamId}/members/{memberId}', 'team_member.removed'],
  ['POST /teams/{teamId}/members/{memberId}/ownership', 'team.transferred'],
  ['PUT /groups/{conversationId}/admins/{userId}', 'group_member.promoted'],
  ['PUT /teams/{teamId}/provider-links/{linkId}', 'provider_link.saved'],
  ['DELETE /teams/{teamId}/provider-links/{linkId}', 'provider_link.removed'],
  ['POST /alerts/{alertId}/acknowledge', 'alert.acknowledged'],
  ['PUT /computers/{computerId}/silence', 'computer.silenced'],
  ['PUT /computers/{computerId}/price', 'computer.price_changed'],
  ['POST /computers/{computerId}/{action}', 'computer.stop_requested'],
  ['GET /attachments/{attachmentId}/link', 'attachment_link.issued'],
  ['GET /account/export', 'account.exported'],
  ['DELETE /messages/{messageId}', 'message.deleted'],
  ['GET /receipts/export', 'receipts.exported'],
  ['DELETE /receipts/{receiptId}', 'receipt.deleted'],
  ['DELETE /teams/{teamId}', 'team.deleted'],
  ['DELETE /account', 'account.deleted'],
])('records %s as %s, with its actor', async (route, action) => {
  const scenario = await createScenario(server);
  const actor = getAllowedUser(scenario, route);
  const isExpectedEvent = and(eq(auditEvents.action, action), eq(auditEvents.actorId, actor.id));

  expect(await countAddedEvents(scenario, route, isExpectedEvent)).toBe(1);
});

it.each([
  'PATCH /teams/{teamId}/members/{memberId}',
  'PUT /groups/{conversationId}/admins/{userId}',
  'PUT /computers/{computerId}/price',
])('records no event for a retry of %s', async route => {
  const scenario = await createScenario(server);
  const actor = getAllowedUser(scenario, route);
  const request = await buildRouteRequest(scenario, route);
  const countEvents = () => server.database.$count(auditEvents, eq(auditEvents.actorId, actor.id));
  await sendRouteRequest(server, route, request, actor);
  const countBefore = await countEvents();

  await sendRouteRequest(server, route, request, actor);

  expect(await countEvents()).toBe(countBefore);
});

it('records the promotion that follows when the last admin leaves a group', async () => {
  const { admin, member, conversationId } = await createGroup(server);

  await leaveGroup(admin, conversationId);

  const events = await server.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, member.id));
  expect(events).toMatchObject([{ action: 'group_member.promoted', actorId: null }]);
});

it('has no column that could hold content', () => {
  const otherColumnNames = Object.values(getTableColumns(auditEvents))
    .filter(column => !/^(uuid|bigint|timestamp)/.test(column.getSQLType()))
    .map(column => column.name);

  expect(otherColumnNames).toEqual(['action']);
});
