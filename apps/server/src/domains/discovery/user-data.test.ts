import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  blockUserEndpoint,
  declineChatRequestEndpoint,
  reportUserEndpoint,
} from '@wardroom/contracts/discovery';
import { expect, it } from 'vitest';
import { createBlock, createPendingRequest } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { blocks, chatRequests, reports } from './tables';
import { createDiscoveryUserDataHandler } from './user-data';

const server = await setUpTestServer();
const { exportUser } = createDiscoveryUserDataHandler(server.context);

it.each(['sender', 'recipient'])(
  "deletes a request, block and report with the %s's account",
  async party => {
    const users = await createPendingRequest(server);
    const { sender, recipient } = users;
    await createBlock(server, recipient, sender);
    await recipient.request(reportUserEndpoint, {
      body: { reportedId: sender.id, reason: 'spam' },
    });

    await users[party].request(deleteAccountEndpoint);

    const rows = await Promise.all(
      [chatRequests, blocks, reports].map(table => server.database.select().from(table)),
    );
    expect(JSON.stringify(rows)).not.toContain(users[party].id);
  },
);

it("exports the user's notes as plain text", async () => {
  const { sender, recipient } = await createPendingRequest(server, 'Hello');

  const [{ json }] = await exportUser(sender.id);

  expect(json.outgoingRequests).toMatchObject([{ peer: { id: recipient.id }, note: 'Hello' }]);
});

it("leaves the sender's export unchanged by a decline", async () => {
  const { sender, recipient, params } = await createPendingRequest(server);
  const expectedExport = await exportUser(sender.id);

  await recipient.request(declineChatRequestEndpoint, { params });

  expect(await exportUser(sender.id)).toEqual(expectedExport);
});

it("leaves the sender's export unchanged by a block", async () => {
  const { sender, recipient } = await createPendingRequest(server);
  const expectedExport = await exportUser(sender.id);

  await recipient.request(blockUserEndpoint, { params: { userId: sender.id } });

  expect(await exportUser(sender.id)).toEqual(expectedExport);
});
