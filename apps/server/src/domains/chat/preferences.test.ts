import { MUTED_FOREVER, updateConversationPreferencesEndpoint } from '@wardroom/contracts/chat';
import { expect, it } from 'vitest';
import {
  createDirectConversation,
  fetchConversation,
  storeMessage,
} from '../../../../../test/factories/chat';
import { collectBroadcastEvents } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

const updatePreferences = (user, conversationId, body) =>
  user.request(updateConversationPreferencesEndpoint, { params: { conversationId }, body });

it('keeps the fields that an update omits', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await updatePreferences(sender, conversationId, { mutedUntil: MUTED_FOREVER });

  await updatePreferences(sender, conversationId, { isPinned: true });

  expect(await fetchConversation(sender, conversationId)).toMatchObject({
    mutedUntil: MUTED_FOREVER,
    isPinned: true,
  });
});

it('archives through the last message', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const { createdAt } = await storeMessage(server, sender, conversationId);

  await updatePreferences(sender, conversationId, { isArchived: true });

  expect((await fetchConversation(sender, conversationId)).archivedThrough).toBe(createdAt);
});

it("notifies the user's other devices", async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  const events = await collectBroadcastEvents(server, sender, () =>
    updatePreferences(sender, conversationId, { isPinned: true }),
  );

  expect(events).toEqual([{ type: 'conversation.updated', conversationId }]);
});

it("leaves the peer's view unchanged", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const expectedView = await fetchConversation(recipient, conversationId);

  await updatePreferences(sender, conversationId, { mutedUntil: MUTED_FOREVER, isArchived: true });

  expect(await fetchConversation(recipient, conversationId)).toEqual(expectedView);
});
