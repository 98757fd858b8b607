import { randomUUID } from 'node:crypto';
import { ChatEngine } from '../../apps/mobile/src/chat/engine/chat-engine';
import { enqueueDraft } from '../../apps/mobile/src/chat/engine/unsent-messages';
import { sortMessages } from '../../apps/mobile/src/chat/local-message';
import {
  findConversation,
  queryVisibleMessages,
} from '../../apps/mobile/src/database/chat/queries';
import { createFakeChatServer } from './fake-chat-server';
import { createSqliteCapabilities } from './sqlite-capabilities';
import { createTestServices } from './test-services';

/** Long enough for queued writes and a first reconnection, and shorter than any other delay. */
const DEFAULT_ADVANCE_MS = 1000;

/** Requires Jest's fake timers. */
export function advanceTime(durationMs = DEFAULT_ADVANCE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A phone that runs the app's real chat engine on SQLite, without its screens. */
export async function startDevice(server) {
  // A shared in-memory database outlives its adapter, as a file outlives the app's process.
  const dbName = `file:${randomUUID()}?mode=memory&cache=shared`;
  const capabilities = createSqliteCapabilities(server, dbName);

  async function launchApp({ isFirstLaunch }) {
    const { services } = await createTestServices({
      server,
      capabilities,
      isSignedIn: isFirstLaunch,
    });
    await services.session.restoreSession();
    device.services = services;
    device.engine = new ChatEngine(services, server.account.id);
    device.stopEngine = device.engine.start();
  }

  const device = {
    server,
    capabilities,
    async restartApp() {
      device.stopEngine();
      device.services.socket.stop();
      await advanceTime(0);
      await launchApp({ isFirstLaunch: false });
    },
    async setOnline(isOnline) {
      capabilities.network.isOnline.setValue(isOnline);
      await advanceTime();
    },
    async sendMessage({ id }, text, ...attachments) {
      await Promise.all([enqueueDraft(device.engine, id, { text, attachments }), advanceTime()]);
    },
    getConversation: ({ id }) => findConversation(device.services.database, id),
    async listMessages({ id }) {
      const records = await queryVisibleMessages(device.services.database, id, 0).fetch();
      return sortMessages(records.map(record => record.value));
    },
    listBodies: async conversation =>
      (await device.listMessages(conversation)).map(({ body }) => body),
    /** Every stored chat row, as text. */
    async dumpDatabase() {
      const fetchRows = table => device.services.database.get(table).query().unsafeFetchRaw();
      return JSON.stringify([await fetchRows('conversations'), await fetchRows('messages')]);
    },
  };
  await launchApp({ isFirstLaunch: true });
  await advanceTime();
  return device;
}

/** Maya's synced phone, and her conversation with Tomás. */
export async function startDeviceWithConversation(conversationFields) {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation(conversationFields);
  const device = await startDevice(chatServer.createDeviceServer());
  return { chatServer, conversation, device, server: device.server };
}
