import { createServices } from '../../apps/mobile/src/services/services';
import { createFakeCapabilities } from './fake-capabilities';
import { createFakeServer } from './fake-server';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

const activeServices = [];

afterEach(() => {
  for (const { socket, queryClient } of activeServices.splice(0)) {
    socket.stop();
    queryClient.clear();
  }
});

/** The app's real services on a fake server and fake capabilities, signed in as `server.account`. */
export async function createTestServices({
  server = createFakeServer(),
  capabilities = createFakeCapabilities(server),
  isSignedIn = true,
} = {}) {
  const services = createServices('https://wardroom.example', capabilities);
  // A garbage collection timer would keep Jest's process alive after the test.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity, retryDelay: 0 });
  services.queryClient.getDefaultOptions().mutations.gcTime = Infinity;
  activeServices.push(services);
  if (isSignedIn) await services.session.startSession({ ...TEST_TOKENS, account: server.account });
  return { server, capabilities, services };
}
