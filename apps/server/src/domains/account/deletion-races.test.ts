import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  addGroupMembersEndpoint,
  createGroupEndpoint,
  hideMessageEndpoint,
  openDirectConversationEndpoint,
} from '@wardroom/contracts/chat';
import { saveReceiptEndpoint } from '@wardroom/contracts/receipts';
import { expect, it, vi } from 'vitest';
import {
  createGroup,
  fetchBodies,
  leaveGroup,
  storeMessage,
} from '../../../../../test/factories/chat';
import { createReceipt, RECEIPT_DETAILS } from '../../../../../test/factories/receipts';
import { createInvite, createTeam } from '../../../../../test/factories/teams';
import { countBlockedQueries } from '../../../../../test/server/blocked-queries';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { storeQuestion } from '../assistant/history';
import { hiddenMessages } from '../chat/tables';
import { receipts } from '../receipts/tables';
import { teamMembers } from '../teams/tables';
import { deleteAccount } from './deletion';

const server = await setUpTestServer();
const userDataHandlers = server.modules.flatMap(module => module.userData ?? []);

/**
 * Starts `operations` while the transaction of `takeLocks` is open, and commits it once each has
 * ended or is waiting for a lock. Resolves to each one's error code, or to "succeeded".
 */
async function runDuringTransaction(takeLocks, operations) {
  const outcomes = [];
  const runOperation = async operation =>
    outcomes.push(
      await operation().then(
        () => 'succeeded',
        error => error.code,
      ),
    );
  const completions = await server.database.transaction(async transaction => {
    await takeLocks(transaction);
    const runningOperations = operations.map(runOperation);
    await vi.waitUntil(
      async () =>
        outcomes.length + (await countBlockedQueries(server.database)) >= operations.length,
      { timeout: 10_000 },
    );
    return runningOperations;
  });
  await Promise.all(completions);
  return outcomes;
}

async function runDuringDeletion(user, operation) {
  const deleteUser = database =>
    deleteAccount({ ...server.context, database }, userDataHandlers, {
      userId: user.id,
      actorId: user.id,
    });
  const [outcome] = await runDuringTransaction(deleteUser, [operation]);
  return outcome;
}

it.each([createGroupEndpoint, addGroupMembersEndpoint, openDirectConversationEndpoint])(
  'rejects $path for a contact whose account is being deleted',
  async endpoint => {
    const { admin, contact, conversationId } = await createGroup(server);
    const body = { name: 'Crew', memberIds: [contact.id], peerId: contact.id };

    const outcome = await runDuringDeletion(contact, () =>
      admin.request(endpoint, { params: { conversationId }, body }),
    );

    expect(outcome).toBe('not_a_contact');
  },
);

it('stores no message from an account that is being deleted', async () => {
  const { admin, member, conversationId } = await createGroup(server);

  await runDuringDeletion(member, () => storeMessage(server, member, conversationId));

  expect(await fetchBodies(admin, conversationId)).toEqual([]);
});

it('rejects the first assistant question of an account that is being deleted', async () => {
  const user = await server.createUser();
  const question = { clientId: 'question', body: 'Hi' };

  const outcome = await runDuringDeletion(user, () =>
    storeQuestion(server.context, user.id, question, server.clock.now()),
  );

  expect(outcome).toBe('not_found');
});

it("deletes two accounts concurrently when each is invited to the other's team", async () => {
  const [first, second] = [await server.createUser(), await server.createUser()];
  for (const [inviter, { email }] of [
    [first, second],
    [second, first],
  ])
    await createInvite(server, {
      team: await createTeam(server, { owner: inviter }),
      inviter,
      email,
    });

  // The locks pause a deletion after it has revoked its own team's invites.
  const outcomes = await runDuringTransaction(
    transaction => transaction.select().from(teamMembers).for('update'),
    [() => first.request(deleteAccountEndpoint), () => second.request(deleteAccountEndpoint)],
  );

  expect(outcomes).toEqual(['succeeded', 'succeeded']);
});

it("lets the last member leave a group while its creator's account is being deleted", async () => {
  const { admin, member, conversationId } = await createGroup(server);
  const { id: messageId } = await storeMessage(server, member, conversationId);
  await admin.request(hideMessageEndpoint, { params: { messageId } });
  await leaveGroup(admin, conversationId);
  let departure;

  await server.database.transaction(async database => {
    // This step of the deletion makes the departure wait.
    await database.delete(hiddenMessages);
    departure = leaveGroup(member, conversationId);
    await vi.waitUntil(() => countBlockedQueries(server.database), { timeout: 10_000 });
    const deletion = { userId: admin.id, actorId: admin.id };
    await deleteAccount({ ...server.context, database }, userDataHandlers, deletion);
  });

  await expect(departure).resolves.toBeUndefined();
});

it('returns not_found for a receipt that is being purged', async () => {
  const owner = await server.createUser();
  const { params } = await createReceipt(server, owner);

  const outcomes = await runDuringTransaction(
    transaction => transaction.delete(receipts),
    [() => owner.request(saveReceiptEndpoint, { params, body: RECEIPT_DETAILS })],
  );

  expect(outcomes).toEqual(['not_found']);
});
