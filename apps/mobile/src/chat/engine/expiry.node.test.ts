import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';
import { advanceTime, startDeviceWithConversation } from '../../../../../test/app/chat-device';
import { createDocument, MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { getAttachmentPath } from '../../attachments/attachment-paths';
import { EMPTY_DRAFT, readDrafts, writeDraft } from '../draft';
import { getLocalId } from '../local-message';
import { EXPIRY_CHECK_INTERVAL_MS } from './expiry';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** An offline phone with a downloaded file whose message expires in a day. */
async function receiveExpiringMessage(fields) {
  const { device, conversation } = await startDeviceWithConversation({ expiryDays: 1, ...fields });
  const attachment = createDocument({ id: randomUUID() });
  conversation.addMessage(TOMAS, 'secret', { attachment });
  await device.capabilities.files.writeTextFile(getAttachmentPath(attachment, 'original'), '');
  await device.setOnline(false);
  return { device, conversation };
}

it('erases an expired message and its file while offline', async () => {
  const { device } = await receiveExpiringMessage();

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(EXPIRY_CHECK_INTERVAL_MS);

  expect(await device.dumpDatabase()).not.toMatch(/secret|shot list/i);
  expect(device.capabilities.files.contentsByPath.size).toBe(0);
});

it('erases the unsaved edit of an expired message', async () => {
  const { device, conversation } = await startDeviceWithConversation({ expiryDays: 1 });
  const { database } = device.services;
  const message = conversation.addMessage(MAYA, 'secret');
  const edit = {
    localId: getLocalId(message),
    serverId: message.id,
    text: 'secret',
    isCaption: false,
  };
  await writeDraft(database, conversation.id, { ...EMPTY_DRAFT, edit });

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(EXPIRY_CHECK_INTERVAL_MS);

  expect(await readDrafts(database)).toEqual({});
});

it('erases at launch a message that expired while the app was closed', async () => {
  const { device, conversation } = await receiveExpiringMessage();
  jest.setSystemTime(Date.now() + DAY_MS);

  await device.restartApp();
  await advanceTime(10);

  expect(await device.getConversation(conversation)).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });
});

it("keeps a message after an offline launch when the phone's clock is two days ahead", async () => {
  const { device, conversation } = await receiveExpiringMessage({ clockOffsetMs: -2 * DAY_MS });

  await device.restartApp();
  await advanceTime(EXPIRY_CHECK_INTERVAL_MS);

  expect(await device.listBodies(conversation)).toEqual(['secret']);
});
