// Each function creates the resources of one valid request, and resolves to the request's parts.
import { randomUUID } from 'node:crypto';
import { addGroupMembersEndpoint } from '@wardroom/contracts/chat';
import { getUnsubscribeUrl } from '@wardroom/server/domains/account/unsubscribe';
import {
  linkProviderEndpoint,
  listComputersEndpoint,
  requestStartEndpoint,
  reserveComputerEndpoint,
} from '@wardroom/contracts/computers';
import { declineInviteEndpoint } from '@wardroom/contracts/teams';
import { verifyAccessToken } from '@wardroom/server/domains/auth/access-tokens';
import { createAuthSession } from '@wardroom/server/domains/auth/sessions';
import { raiseAlert } from '@wardroom/server/domains/computers/alerts/raise-alert';
import { createEmailAddress, sendCode, TEST_DEVICE } from '../../../factories/auth';
import { createContactToken, sendChatRequest } from '../../../factories/discovery';
import { createReceipt, RECEIPT_DETAILS, storeReceiptImage } from '../../../factories/receipts';
import { createInvite, createTeam } from '../../../factories/teams';
import { startTestProvider } from '../../../fakes/test-provider';

export async function buildCodeSignIn({ server }) {
  const email = createEmailAddress();
  return { body: { email, code: await sendCode(server, email), device: TEST_DEVICE } };
}

export async function buildPlatformSignIn({ server }) {
  const identityToken = await server.identityIssuer.signIdentityToken({
    iss: 'https://accounts.google.com',
    aud: server.context.config.GOOGLE_CLIENT_ID,
    exp: server.clock.now().getTime() / 1000 + 60,
    sub: randomUUID(),
    email: createEmailAddress('gmail.com'),
    email_verified: true,
    nonce: 'nonce',
  });
  return { body: { provider: 'google', identityToken, nonce: 'nonce', device: TEST_DEVICE } };
}

export async function buildMemberSession({ server: { context }, member }) {
  const { accessToken } = await createAuthSession(context, member.id, TEST_DEVICE);
  const { authSessionId } = await verifyAccessToken(context, accessToken);
  return { params: { authSessionId } };
}

export function buildUnsubscribeLink({ server, member }) {
  const url = getUnsubscribeUrl(server.context.config, member.id, 'unreadEmailsEnabled');
  return { params: { token: url.split('/').at(-1) } };
}

export async function buildSentInvite({ server, owner, ids }) {
  const fields = { team: { id: ids.teamId }, inviter: owner, email: createEmailAddress() };
  const { id, token } = await createInvite(server, fields);
  return { params: { inviteId: id, token } };
}

export async function buildMemberInvite({ server, member, teammate }) {
  const team = await createTeam(server, { owner: teammate });
  const { id, token } = await createInvite(server, {
    team,
    inviter: teammate,
    email: member.email,
  });
  return { params: { inviteId: id }, body: { token } };
}

export async function buildDeclinedInvite(scenario) {
  const { params } = await buildMemberInvite(scenario);
  await scenario.member.request(declineInviteEndpoint, { params });
  return { params };
}

export async function buildProviderCredentials({ server }) {
  return { params: { linkId: randomUUID() }, body: (await startTestProvider(server)).credentials };
}

async function buildComputer(scenario, expectedState) {
  const { owner, ids } = scenario;
  const { params, body } = await buildProviderCredentials(scenario);
  await owner.request(linkProviderEndpoint, { params: { ...ids, ...params }, body });
  const { computers } = await owner.request(listComputersEndpoint, { params: ids });
  const { id } = computers.find(
    ({ state, linkId }) => state === expectedState && linkId === params.linkId,
  );
  return { params: { ...params, computerId: id, action: 'stop' } };
}

export async function buildPriceChange(scenario) {
  const hourlyPrice = { amount: '0.45', currency: 'EUR' };
  return { ...(await buildRunningComputer(scenario)), body: { hourlyPrice } };
}

export function buildRunningComputer(scenario) {
  return buildComputer(scenario, 'running');
}

/** Also a valid start request. */
export async function buildReservation(scenario) {
  const { computerId } = (await buildComputer(scenario, 'stopped')).params;
  return {
    params: { computerId, reservationId: randomUUID(), requestId: randomUUID() },
    body: { durationMinutes: 60, note: 'Render' },
  };
}

export async function buildTeammateReservation(scenario) {
  const { params, body } = await buildReservation(scenario);
  await scenario.teammate.request(reserveComputerEndpoint, { params, body });
  await scenario.teammate.request(requestStartEndpoint, { params, body });
  return { params };
}

export async function buildSchedule(scenario) {
  const body = { startTime: '08:00', stopTime: '19:00', weekdays: [1], timeZone: 'UTC' };
  return { ...(await buildRunningComputer(scenario)), body };
}

export async function buildSparklinesQuery(scenario) {
  return { query: { ids: (await buildRunningComputer(scenario)).params.computerId } };
}

export async function buildSilenceChange(scenario) {
  return { ...(await buildRunningComputer(scenario)), body: { isSilenced: true } };
}

export async function buildAlert(scenario) {
  const { server, ids } = scenario;
  const { linkId, computerId } = (await buildRunningComputer(scenario)).params;
  const alert = { teamId: ids.teamId, linkId, kind: 'stopped', computerIds: [computerId] };
  return { params: { alertId: await raiseAlert(server.context, server.database, alert) } };
}

export async function buildGroupMember({ owner, teammate, ids }) {
  await owner.request(addGroupMembersEndpoint, { params: ids, body: { memberIds: [teammate.id] } });
  return { params: { userId: teammate.id } };
}

export async function buildContactLink({ teammate }) {
  return { body: { token: await createContactToken(teammate) } };
}

export async function buildContactPage({ teammate }) {
  return { params: { token: await createContactToken(teammate) } };
}

export async function buildOutgoingChatRequest({ server, member }) {
  const recipient = await server.createUser({ discoverable: true });
  return { params: { requestId: (await sendChatRequest(member, recipient)).requestId } };
}

export async function buildMemberChatRequest({ server, member }) {
  const { requestId } = await sendChatRequest(await server.createUser(), member);
  return { params: { requestId } };
}

export async function buildMemberReceiptImage({ server, member }) {
  return { body: { id: randomUUID(), imageId: await storeReceiptImage(server, member) } };
}

export async function buildMemberReceipt({ server, member }) {
  return { params: (await createReceipt(server, member)).params };
}

export async function buildMemberReceiptDetails(scenario) {
  return { ...(await buildMemberReceipt(scenario)), body: RECEIPT_DETAILS };
}
