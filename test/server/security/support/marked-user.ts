import { randomUUID } from 'node:crypto';
import { exportDataEndpoint, updateAccountEndpoint } from '@wardroom/contracts/account';
import { refreshTokensEndpoint, verifyCodeEndpoint } from '@wardroom/contracts/auth';
import { createGroupEndpoint } from '@wardroom/contracts/chat';
import {
  linkProviderEndpoint,
  listComputersEndpoint,
  requestStartEndpoint,
  reserveComputerEndpoint,
} from '@wardroom/contracts/computers';
import {
  discoverProfilesEndpoint,
  reportMessageEndpoint,
  reportUserEndpoint,
  setBioEndpoint,
} from '@wardroom/contracts/discovery';
import { readReceiptEndpoint, saveReceiptEndpoint } from '@wardroom/contracts/receipts';
import { storeAppleToken } from '@wardroom/server/domains/auth/apple-tokens';
import { recordPresence } from '@wardroom/server/domains/chat/unread-mail/presence';
import { createApiClient, fetchEndpoint } from '../../../../dev/api-client';
import { uploadAvatar } from '../../../factories/account';
import { requestLink, uploadFile } from '../../../factories/attachments';
import { sendCode } from '../../../factories/auth';
import { buildSendEvent } from '../../../factories/chat';
import { createContactToken, sendChatRequest } from '../../../factories/discovery';
import { createReceipt, RECEIPT_DETAILS } from '../../../factories/receipts';
import { createInvite, createTeam } from '../../../factories/teams';
import { startTestProvider } from '../../../fakes/test-provider';

function createMarkers(names) {
  return Object.fromEntries(names.map(name => [name, `marker${randomUUID().slice(-12)}`]));
}

async function signIn(server, { secret, personal }) {
  const email = `${personal.email}@example.com`;
  const code = await sendCode(server, email);
  const device = { name: personal.deviceName, platform: 'ios' };
  const { account, ...firstTokens } = await server.anonymous.request(verifyCodeEndpoint, {
    body: { email, code, device },
  });
  const { accessToken, refreshToken } = await server.anonymous.request(refreshTokensEndpoint, {
    body: firstTokens,
  });
  // A used code is erased, so the marker is a second code that is still stored.
  Object.assign(secret, { accessToken, refreshToken, code: await sendCode(server, email) });

  const user = { ...account, ...createApiClient(server.url, () => accessToken) };
  const appleClient = { exchangeCode: async () => secret.appleToken };
  await storeAppleToken({ ...server.context, appleClient }, user.id, 'code');
  const avatarId = await uploadAvatar(server, user);
  await user.request(updateAccountEndpoint, {
    body: { displayName: personal.displayName, avatarId, hasAiConsent: true },
  });
  return user;
}

async function addTeamData(server, user, peer, { secret, personal }) {
  const team = await createTeam(server, { owner: user, members: [peer] });
  const email = `${personal.invitedEmail}@example.com`;
  secret.inviteToken = (await createInvite(server, { team, inviter: user, email })).token;
  await fetch(`${server.url}/invites/${secret.inviteToken}`);
  const peerTeam = await createTeam(server, { owner: peer });
  await createInvite(server, { team: peerTeam, inviter: peer, email: user.email });
  await createTeam(server, { owner: user, name: personal.unsharedTeamName });

  const { credentials } = await startTestProvider(server);
  const body = { ...credentials, token: `dev-${secret.providerToken}` };
  await user.request(linkProviderEndpoint, {
    params: { teamId: team.id, linkId: randomUUID() },
    body,
  });

  const { computers } = await user.request(listComputersEndpoint, { params: { teamId: team.id } });
  const computerId = computers.find(({ state }) => state === 'stopped').id;
  const reservation = {
    params: { computerId, reservationId: randomUUID(), requestId: randomUUID() },
    body: { durationMinutes: 60, note: secret.reservationNote },
  };
  await user.request(reserveComputerEndpoint, reservation);
  await user.request(requestStartEndpoint, reservation);
}

async function addDiscoveryData(user, peer, { secret }) {
  await user.request(discoverProfilesEndpoint, { query: { search: secret.searchText } });
  await user.request(setBioEndpoint, { body: { bio: secret.bio } });
  secret.contactToken = await createContactToken(user);
  await sendChatRequest(user, peer, secret.requestNote);
  await user.request(reportUserEndpoint, {
    body: { reportedId: peer.id, reason: 'other', comment: secret.reportComment },
  });
}

async function addChatData(server, user, peer, { secret }) {
  const group = await user.request(createGroupEndpoint, {
    body: { name: 'Test Group', memberIds: [peer.id] },
  });
  const file = { name: secret.fileName, content: Buffer.from(secret.fileContent) };
  const { id: attachmentId } = await uploadFile(server, user, file);
  const socket = await server.connectSocket(secret.accessToken);
  socket.sendEvent(buildSendEvent(group.id, { body: secret.messageBody, attachmentId }));
  const { id: messageId } = await socket.waitForEvent('message.ack');
  await peer.request(reportMessageEndpoint, {
    params: { messageId },
    body: { reason: 'spam', includesText: true },
  });

  const link = new URL((await requestLink(peer, attachmentId)).url, server.url);
  secret.linkSignature = link.searchParams.get('signature');
  await (await fetch(link)).arrayBuffer();

  server.context.aiClient.queueResponse(secret.assistantReply);
  socket.sendEvent({ type: 'ai.ask', clientId: randomUUID(), body: secret.assistantQuestion });
  await socket.waitForEvent('ai.done');

  server.context.aiClient.queueResponse(secret.aiTaskResult);
  const task = { kind: 'improve_draft', draft: secret.aiTaskDraft };
  socket.sendEvent({ type: 'ai.task', clientId: randomUUID(), task, language: 'en' });
  await socket.waitForEvent('ai.done');
}

async function addReceiptData(server, user, { secret }) {
  const { params } = await createReceipt(server, user);
  // Libraries quote their input in error messages.
  server.context.aiClient.queueControlledResponse().fail(new Error(secret.errorMessage));
  await user.request(readReceiptEndpoint, { params });
  const items = [{ description: secret.lineItem, quantity: '1', amount: '10.00' }];
  await user.request(saveReceiptEndpoint, {
    params,
    body: { ...RECEIPT_DETAILS, merchant: secret.merchant, note: secret.receiptNote, items },
  });
}

/**
 * Takes a new user through every feature, with a unique marker in each text. The server must store
 * no `markers.secret` as plaintext. It stores `markers.personal` as plaintext until the purge.
 */
export async function createMarkedUser(server) {
  const markers = {
    secret: createMarkers([
      'messageBody',
      'fileName',
      'fileContent',
      'assistantQuestion',
      'assistantReply',
      'aiTaskDraft',
      'aiTaskResult',
      'bio',
      'requestNote',
      'reportComment',
      'searchText',
      'appleToken',
      'providerToken',
      'reservationNote',
      'errorMessage',
      'merchant',
      'lineItem',
      'receiptNote',
    ]),
    personal: createMarkers([
      'email',
      'displayName',
      'deviceName',
      'invitedEmail',
      'unsharedTeamName',
    ]),
  };
  const peer = await server.createUser({ discoverable: true });
  const user = await signIn(server, markers);
  await addDiscoveryData(user, peer, markers);
  await addTeamData(server, user, peer, markers);
  await addChatData(server, user, peer, markers);
  await addReceiptData(server, user, markers);
  await recordPresence(server.context);
  const archive = await fetchEndpoint(
    server.url,
    exportDataEndpoint,
    {},
    markers.secret.accessToken,
  );
  await archive.arrayBuffer();
  return { user, markers };
}
