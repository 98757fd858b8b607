import { DAY_MS } from '@wardroom/contracts/common';
import fc from 'fast-check';
import { advanceTime, startDevice } from '../../../../../test/app/chat-device';
import { createFakeChatServer, MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { isUnsent } from '../local-message';
import { EXPIRY_CHECK_INTERVAL_MS } from './expiry';
import { editMessage, setReaction } from './pending-changes';
import { cancelMessage, enqueueDraft } from './unsent-messages';

jest.useFakeTimers();
// Removes the jitter from the socket's backoff, so that a seed always replays the same run.
jest.spyOn(Math, 'random').mockReturnValue(0.5);

const DEVICE_ACCOUNTS = [MAYA, MAYA, TOMAS];

const selectTarget = (messages, targetIndex) => messages.at(-1 - (targetIndex % messages.length));

const ACTIONS = {
  sendMessage({ device, conversation, stepIndex }) {
    const text = `step ${stepIndex}`;
    return enqueueDraft(device.engine, conversation.id, { text, attachments: [] }).then(() =>
      device.writtenBodies.push(text),
    );
  },
  async editMessage({ device, conversation, stepIndex, targetIndex }) {
    const isOwn = ({ senderId }) => senderId === device.engine.userId;
    const message = selectTarget(
      (await device.listMessages(conversation)).filter(isOwn),
      targetIndex,
    );
    if (message) await editMessage(device.engine, message, `edit ${stepIndex}`);
  },
  async setReaction({ device, conversation, stepIndex, targetIndex }) {
    const message = selectTarget(await device.listMessages(conversation), targetIndex);
    if (message) await setReaction(device.engine, message, ['👍', '❤️', null][stepIndex % 3]);
  },
  async cancelMessage({ device, conversation, targetIndex }) {
    const message = selectTarget(
      (await device.listMessages(conversation)).filter(isUnsent),
      targetIndex,
    );
    if (!message) return;
    await cancelMessage(device.engine, message);
    device.writtenBodies = device.writtenBodies.filter(body => body !== message.body);
  },
  deleteMessage({ conversation, targetIndex }) {
    const message = selectTarget(conversation.messages, targetIndex);
    if (message?.state === 'sent') conversation.deleteMessage(message.id);
  },
  hideMessage({ device: { server }, conversation, targetIndex }) {
    const { id } = selectTarget(conversation.messages, targetIndex) ?? {};
    if (conversation.findVisibleMessage(id, server.account))
      conversation.hideMessage(id, server.account);
  },
  toggleExpiry: ({ conversation }) =>
    conversation.updateDetails({ expiryDays: conversation.expiryDays ? null : 1 }),
  advanceOneDay: () => jest.setSystemTime(Date.now() + DAY_MS),
  eraseExpiredOnServer: ({ conversation }) => conversation.eraseExpiredMessages(),
  toggleNetwork({ device }) {
    const { isOnline } = device.capabilities.network;
    isOnline.setValue(!isOnline.getValue());
  },
  closeSocket: ({ device }) => device.server.closeSockets(1006),
  failNextSync: ({ device }) =>
    void device.server.listChanges.mockRejectedValueOnce(new Error('connection reset')),
  restartApp: ({ device }) => device.restartApp(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_ACCOUNTS.length - 1),
  actionName: fc.oneof(
    fc.constantFrom('sendMessage', 'sendMessage', 'editMessage', 'setReaction'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  targetIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, 0, 1, 3, 600, 11_000),
});

/** How often each frame in turn is delivered: 0 drops it, and 2 duplicates it. */
const deliveryCountsArbitrary = fc.array(fc.constantFrom(1, 1, 0, 2), {
  maxLength: 80,
  size: 'max',
});

function injectFrameFaults(server, deliveryCounts) {
  const addFaults = deliverEvent => event => {
    const deliveryCount = deliveryCounts.shift() ?? 1;
    for (let index = 0; index < deliveryCount; index++) deliverEvent(event);
  };
  server.sendEvent = addFaults(server.sendEvent);
  server.handleEvent('message.send', addFaults(server.acceptMessage));
}

/** A queued database write starts from a timer, so time has to pass for it to finish. */
async function advanceUntilSettled(result) {
  let isSettled = false;
  const promise = Promise.resolve(result).finally(() => (isSettled = true));
  await advanceTime(0);
  while (!isSettled) await advanceTime(1);
  await promise;
}

async function runScenario(steps, deliveryCounts) {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation({ expiryDays: 1 });
  const addMessage = jest.spyOn(conversation, 'addMessage');
  const devices = [];
  for (const account of DEVICE_ACCOUNTS) {
    const device = await startDevice(chatServer.createDeviceServer(account));
    devices.push(Object.assign(device, { writtenBodies: [] }));
  }
  for (const { server } of devices) injectFrameFaults(server, deliveryCounts);

  for (const [stepIndex, { deviceIndex, actionName, targetIndex, delayMs }] of steps.entries()) {
    await advanceUntilSettled(
      ACTIONS[actionName]({ device: devices[deviceIndex], conversation, stepIndex, targetIndex }),
    );
    await advanceTime(delayMs);
  }

  // A real socket loses a frame only by closing, so each device ends with one reconnection.
  deliveryCounts.length = 0;
  for (const device of devices) {
    await device.setOnline(false);
    await device.setOnline(true);
  }
  while (devices.some(({ engine }) => engine.sync.status.getValue().error)) await advanceTime();
  await advanceTime(EXPIRY_CHECK_INTERVAL_MS);
  return { conversation, devices, storedBodies: addMessage.mock.calls.map(([, body]) => body) };
}

it('converges on every device after sends, edits, reactions, deletions and expiry, under drops, duplicates and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(
    stepsArbitrary,
    deliveryCountsArbitrary,
    async (steps, deliveryCounts) => {
      const { conversation, devices, storedBodies } = await runScenario(steps, [...deliveryCounts]);

      for (const device of devices) {
        const { account } = device.server;
        const expectedMessages = conversation
          .listMessages(account)
          .filter(({ state }) => state !== 'hidden')
          .map(({ id, body, state, reactions }) => ({ serverId: id, body, state, reactions }));
        const storedMessages = (await device.listMessages(conversation)).map(
          ({ serverId, body, state, reactions, pendingChanges }) => ({
            serverId,
            body,
            state,
            reactions,
            pendingChanges,
          }),
        );
        expect(storedMessages).toEqual(expectedMessages);
        expect(await device.getConversation(conversation)).toMatchObject({
          lastMessage: expectedMessages.length > 0 ? { body: expectedMessages.at(-1).body } : null,
          unreadCount: conversation.getSnapshot(account).unreadCount,
        });
        expect(storedBodies.filter(body => device.writtenBodies.includes(body))).toEqual(
          device.writtenBodies,
        );
        expect(device.capabilities.reportError).not.toHaveBeenCalled();
      }
    },
  );

  await fc.assert(
    property.afterEach(() => jest.clearAllTimers()),
    { seed: 20270108, numRuns: 60 },
  );
});
