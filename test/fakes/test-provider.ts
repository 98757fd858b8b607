import { onTestFinished } from 'vitest';
import { startFakeProvider } from '../../dev/fake-provider/server';

export const TRANSITION_MS = 3000;

/** Starts a fake provider until the test ends. A request line reads `GET /computers`. */
export async function startTestProvider(server, options = {}) {
  const requests = [];
  const overrides = new Map();
  const provider = await startFakeProvider({
    clock: server.clock,
    getTransitionMs: () => TRANSITION_MS,
    async interceptRequest(request, handleRequest) {
      const line = `${request.method} ${new URL(request.url).pathname.replace('/wardroom/v1', '')}`;
      requests.push(line);
      return overrides.has(line) ? overrides.get(line)(handleRequest) : handleRequest();
    },
    ...options,
  });
  onTestFinished(provider.stop);
  server.context.endpointPolicy.trustedOrigins.push(provider.url);
  const credentials = { endpoint: provider.url, token: 'dev-test-secret' };
  const account = provider.getAccount(credentials.token);
  const getNowMs = () => server.clock.now().getTime();
  return {
    credentials,
    account,
    /** Maps a request line to a function that returns its response. */
    overrides,
    countRequests: line => requests.filter(request => request === line).length,
    setListing: computers => overrides.set('GET /computers', () => Response.json({ computers })),
    getReport: name => account.computersById.get(name).getReport(getNowMs()),
    changeExternally: (name, action) =>
      account.computersById.get(name).beginAction(action, getNowMs(), 0),
  };
}
