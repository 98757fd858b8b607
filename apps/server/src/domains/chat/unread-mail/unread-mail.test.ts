import { UNREAD_MAIL_DELAY_MS, updateAccountEndpoint } from '@wardroom/contracts/account';
import { createGroupEndpoint, deleteMessageEndpoint } from '@wardroom/contracts/chat';
import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDirectConversation, storeMessage } from '../../../../../../test/factories/chat';
import { createTeam } from '../../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { addMilliseconds } from '../../../infrastructure/clock';
import { suspendUser } from '../../auth/suspension';
import { memberships } from '../tables';
import { checkUnreadMessages } from './module';
import { recordPresence } from './presence';
import { unreadMailCursor } from './tables';
import { sendUnreadMail } from './unread-mail';

const DUE_AGE_MS = UNREAD_MAIL_DELAY_MS + 1000;

const server = await setUpTestServer();

async function countMailJobs() {
  const { rowCount } = await server.database.$client.query(
    "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_unread_mail'",
  );
  return rowCount;
}

/** Runs the check `elapsedMs` later on each of `instances`, and resolves to all of `user`'s mail. */
async function collectMails(user, elapsedMs = DUE_AGE_MS, instances = [server]) {
  server.clock.advanceTime(elapsedMs);
  await Promise.all(instances.map(instance => checkUnreadMessages(instance.context)));
  await expect.poll(countMailJobs).toBe(0);
  return server.mailbox.mails.filter(mail => mail.to === user.email);
}

async function sendDirectMessage() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const sendMessage = () => storeMessage(server, sender, conversationId, { body: 'The door code' });
  return { sender, recipient, sendMessage, message: await sendMessage() };
}

function updateMembership(user, fields) {
  return server.database.update(memberships).set(fields).where(eq(memberships.userId, user.id));
}

it('sends one e-mail without the text or the sender', async () => {
  const { sender, recipient } = await sendDirectMessage();

  const mails = await collectMails(recipient);

  expect(mails).toMatchObject([{ subject: 'You have unread messages in Wardroom' }]);
  expect(JSON.stringify(mails)).not.toMatch(new RegExp(`door code|${sender.displayName}`));
});

it('offers one-click unsubscribe', async () => {
  const [{ headers }] = await collectMails((await sendDirectMessage()).recipient);

  expect(headers).toEqual({
    'List-Unsubscribe': expect.stringContaining('<https://wardroom.example/unsubscribe/'),
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  });
});

it('sends nothing after 9 minutes', async () => {
  expect(await collectMails((await sendDirectMessage()).recipient, 9 * MINUTE_MS)).toEqual([]);
});

it.each([
  [
    'the message was read',
    ({ recipient, message }) =>
      updateMembership(recipient, { lastReadAt: new Date(message.createdAt) }),
  ],
  [
    'the message was deleted',
    ({ sender, message }) =>
      sender.request(deleteMessageEndpoint, { params: { messageId: message.id } }),
  ],
  [
    'the conversation is muted',
    ({ recipient }) =>
      updateMembership(recipient, { mutedUntil: addMilliseconds(server.clock.now(), DAY_MS) }),
  ],
  [
    'the switch is off',
    ({ recipient }) =>
      recipient.request(updateAccountEndpoint, { body: { unreadEmailsEnabled: false } }),
  ],
  ['the user is suspended', ({ recipient }) => suspendUser(server.context, recipient.id)],
])('sends nothing when %s', async (_title, applyCondition) => {
  const scenario = await sendDirectMessage();
  await applyCondition(scenario);

  expect(await collectMails(scenario.recipient)).toEqual([]);
});

it('sends nothing while the app is open on another instance', async () => {
  const { recipient } = await sendDirectMessage();
  const otherInstance = await server.startInstance();
  server.clock.advanceTime(DUE_AGE_MS);
  await recipient.connectSocket(otherInstance.url);
  await recordPresence(otherInstance.context);

  expect(await collectMails(recipient, 0)).toEqual([]);
});

it('sends one e-mail from two instances', async () => {
  const { recipient } = await sendDirectMessage();

  expect(
    await collectMails(recipient, DUE_AGE_MS, [server, await server.startInstance()]),
  ).toHaveLength(1);
});

it('sends no second e-mail while the user stays offline', async () => {
  const { recipient, sendMessage } = await sendDirectMessage();
  await collectMails(recipient);
  await sendMessage();

  expect(await collectMails(recipient)).toHaveLength(1);
});

it('sends another e-mail after the user has briefly connected', async () => {
  const { recipient, sendMessage } = await sendDirectMessage();
  await collectMails(recipient);
  (await recipient.connectSocket()).webSocket.close();
  await expect.poll(() => server.context.connections.getConnections(recipient.id).length).toBe(0);
  await checkUnreadMessages(server.context);
  await sendMessage();

  expect(await collectMails(recipient)).toHaveLength(2);
});

it('drops a retried e-mail once the user has connected', async () => {
  const recipient = await server.createUser();
  await recipient.connectSocket();
  await recordPresence(server.context);

  await sendUnreadMail(server.context, recipient.id);

  expect(server.mailbox.getLastMail(recipient.email)).toBeUndefined();
});

it('mails only the mentioned member of a group', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  const otherMember = await server.createUser();
  await createTeam(server, { owner: sender, members: [otherMember] });
  const group = await sender.request(createGroupEndpoint, {
    body: { name: 'Crew', memberIds: [recipient.id, otherMember.id] },
  });

  await storeMessage(server, sender, group.id, {
    body: '@Test User',
    mentions: [{ userId: recipient.id, offset: 0, length: 10 }],
  });

  expect(await collectMails(recipient)).toHaveLength(1);
  expect(server.mailbox.getLastMail(otherMember.email)).toBeUndefined();
});

it('ignores a message from before the upgrade', async () => {
  const { recipient } = await sendDirectMessage();
  server.clock.advanceTime(MINUTE_MS);
  await server.database.delete(unreadMailCursor);

  await server.restartServer();

  expect(await collectMails(recipient)).toEqual([]);
});
