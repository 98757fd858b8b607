import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  advanceTime,
  startDevice,
  startDeviceWithConversation,
} from '../../../../../test/app/chat-device';
import {
  createDocument,
  createFakeChatServer,
  MAYA,
  PRIYA,
  TOMAS,
} from '../../../../../test/app/fake-chat-server';
import { createServerError } from '../../../../../test/app/fake-server';
import { searchBodies } from '../../../../../test/app/message-search';
import { BACKGROUND_DOWNLOAD, startHistoryDownload } from './history-download';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function receiveMessages(bodies, fields) {
  const { chatServer, conversation, device } = await startDeviceWithConversation();
  const messages = bodies.map(body => conversation.addMessage(TOMAS, body, fields));
  await advanceTime();
  return { chatServer, conversation, messages, services: device.services };
}

describe('a search', () => {
  it.each([
    ['CAFE', 'Meet at the Café', 'Meet at the cave'],
    ['привет', 'ПРИВЕТ всем', 'Пока'],
    ['预算', '第一季度的预算已批准', '预计明天'],
    ['かき', 'かきを食べた', 'かぎをなくした'],
    ['off signed', 'The client signed off', 'The client signed'],
    ['100%', 'It is 100% done', 'It is 1000 frames'],
    ['a_b', 'See a_b', 'See axb'],
    ["it's", 'It’s done', 'Its end'],
  ])('for %j finds %j but not %j', async (searchText, expectedBody, otherBody) => {
    const { services } = await receiveMessages([expectedBody, otherBody]);

    expect(await searchBodies(services, searchText)).toEqual([expectedBody]);
  });

  it('lists the newest match first', async () => {
    const { services } = await receiveMessages(['render 1', 'render 2']);

    expect(await searchBodies(services, 'render')).toEqual(['render 2', 'render 1']);
  });

  it('finds a document by its name', async () => {
    const { services } = await receiveMessages(['Here it is'], {
      attachment: createDocument({ id: randomUUID() }),
    });

    expect(await searchBodies(services, 'list.pdf', { section: 'files' })).toEqual(['Here it is']);
  });

  it('omits a deleted message', async () => {
    const { conversation, messages, services } = await receiveMessages(['The password']);

    conversation.deleteMessage(messages[0].id);
    await advanceTime();

    expect(await searchBodies(services, 'password')).toEqual([]);
  });

  it('follows an edit', async () => {
    const { conversation, messages, services } = await receiveMessages(['On Monday']);

    conversation.editMessage(messages[0].id, { body: 'On Friday' });
    await advanceTime();

    expect(await searchBodies(services, 'friday')).toEqual(['On Friday']);
  });

  it('omits system messages', async () => {
    const systemEvent = { kind: 'member_left', actorId: TOMAS.id };
    const { services } = await receiveMessages(['A member left'], { systemEvent });

    expect(await searchBodies(services, 'member')).toEqual([]);
  });

  it('of one conversation omits the others', async () => {
    const { chatServer, conversation, services } = await receiveMessages(['render 1']);
    chatServer.createConversation({ members: [MAYA, PRIYA] }).addMessage(PRIYA, 'render 2');
    await advanceTime();

    expect(await searchBodies(services, 'render', { conversationId: conversation.id })).toEqual([
      'render 1',
    ]);
  });

  it('omits the excluded conversation', async () => {
    const { chatServer, conversation, services } = await receiveMessages(['render 1']);
    chatServer.createConversation({ members: [MAYA, PRIYA] }).addMessage(PRIYA, 'render 2');
    await advanceTime();

    expect(await searchBodies(services, 'render', { excludedId: conversation.id })).toEqual([
      'render 2',
    ]);
  });
});

describe('the background download', () => {
  async function startNewDevice() {
    const chatServer = createFakeChatServer();
    const conversation = chatServer.createConversation();
    conversation.addMessage(MAYA, 'The oldest one');
    conversation.addMessages(MAYA, 300);
    return startDevice(chatServer.createDeviceServer());
  }

  it('makes the oldest message searchable', async () => {
    const device = await startNewDevice();

    startHistoryDownload(device.engine, BACKGROUND_DOWNLOAD);
    await advanceTime(MINUTE_MS);

    expect(await searchBodies(device.services, 'oldest')).toEqual(['The oldest one']);
  });

  it('continues after a failed request', async () => {
    const device = await startNewDevice();
    device.server.listMessages.mockRejectedValueOnce(createServerError('internal_error'));

    startHistoryDownload(device.engine, BACKGROUND_DOWNLOAD);
    await advanceTime(MINUTE_MS);

    expect(await searchBodies(device.services, 'oldest')).toEqual(['The oldest one']);
  });

  it('stops after maxPageCount pages', async () => {
    const device = await startNewDevice();

    startHistoryDownload(device.engine, { ...BACKGROUND_DOWNLOAD, maxPageCount: 1 });
    await advanceTime(MINUTE_MS);

    expect(await searchBodies(device.services, 'oldest')).toEqual([]);
  });
});
