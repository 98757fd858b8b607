import { createFakeCapabilities } from './fake-capabilities';

/** Options for `createTestServices` or `renderApp` that relaunch `app` with only what it stored. */
export function getRestartOptions({ server, capabilities, services }) {
  return {
    server,
    isSignedIn: false,
    capabilities: {
      ...createFakeCapabilities(server),
      keychain: capabilities.keychain,
      deviceLock: capabilities.deviceLock,
      createDatabaseAdapter: () => services.database.adapter.underlyingAdapter,
    },
  };
}
