import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createEmitter, createStore } from '../../apps/mobile/src/state/store';

logger.silence();

const createAsyncMock = result => jest.fn(async () => result);

function createFakeFiles() {
  const contentsByPath = new Map();
  return {
    contentsByPath,
    importFile: async (sourceUri, path) => void contentsByPath.set(path, sourceUri),
    writeTextFile: async (path, text) => void contentsByPath.set(path, text),
    getFileUri: async path => (contentsByPath.has(path) ? `file:///${path}` : null),
    listFiles: createAsyncMock([]),
    readLastBytes: createAsyncMock([...Buffer.from('PK\x05\x06'.padEnd(22, '\0'))]),
    async deleteFile(path) {
      for (const key of contentsByPath.keys())
        if (`${key}/`.startsWith(`${path}/`)) contentsByPath.delete(key);
    },
    deleteAllFiles: async () => contentsByPath.clear(),
    uploadFile: createAsyncMock({ status: 200, body: '{}' }),
    downloadFile: jest.fn(async (url, path) => {
      contentsByPath.set(path, url);
      return { status: 200 };
    }),
  };
}

/** `links.emitUrl` and `notifications.emitPress` exist only here, for tests to call. */
export function createFakeCapabilities(server) {
  const secret = createStore(null);
  const openedUrls = createEmitter();
  const presses = createEmitter();
  const isOnline = createStore(true);
  return {
    device: { name: 'Test phone', platform: 'ios' },
    clock: { now: () => Date.now() },
    isForeground: createStore(true),
    network: {
      isOnline,
      httpAdapter: config =>
        isOnline.getValue() ? server.httpAdapter(config) : Promise.reject(new Error('offline')),
      openSocket: server.openSocket,
    },
    keychain: {
      readSecret: jest.fn(async () => secret.getValue()),
      writeSecret: jest.fn(async value => secret.setValue(value)),
      deleteSecret: jest.fn(async () => secret.setValue(null)),
    },
    deviceLock: {
      getAvailability: createAsyncMock('available'),
      enableLock: createAsyncMock(true),
      authenticateUser: createAsyncMock(true),
      disableLock: createAsyncMock(),
    },
    notifications: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      openSystemSettings: createAsyncMock(),
      showNotification: createAsyncMock(),
      cancelNotification: createAsyncMock(),
      cancelAllNotifications: createAsyncMock(),
      setBadgeCount: createAsyncMock(),
      registerPressHandler: presses.subscribe,
      emitPress: presses.emit,
    },
    links: {
      subscribeToUrls: openedUrls.subscribe,
      emitUrl: openedUrls.emit,
      openUrl: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    platformSignIn: null,
    mediaPicker: {
      captureMedia: createAsyncMock({ status: 'cancelled' }),
      pickFromLibrary: createAsyncMock({ status: 'cancelled' }),
      pickDocuments: createAsyncMock({ status: 'cancelled' }),
    },
    mediaCompressor: {
      measureImage: async ({ width = 3000, height = 4000 }) => ({ width, height }),
      compressImage: jest.fn(async file => file),
      compressVideo: jest.fn(async file => file),
      createVideoThumbnail: jest.fn(async file => ({ ...file, mime: 'image/jpeg' })),
    },
    files: createFakeFiles(),
    shareSheet: {
      shareFile: createAsyncMock(),
      shareText: createAsyncMock(),
      previewFile: createAsyncMock(),
    },
    DatePicker: jest.fn(() => null),
    TimePicker: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
    createDatabaseAdapter: definition =>
      new LokiJSAdapter({
        ...definition,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: false },
      }),
    registerBackgroundFetch: jest.fn(),
    playHaptic: jest.fn(),
    getLanguage: () => 'de-DE',
    copyText: jest.fn(),
    reportError: jest.fn(),
  };
}
