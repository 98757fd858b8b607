import { onTestFinished } from 'vitest';
import { startFakeProvider } from '../../dev/fake-provider/server';

export const TRANSITION_MS = 3000;

/** Reads `GET /computers` or `GET /v1/servers`. For AWS it is the action, such as `StopInstances`. */
async function getRequestLine(request) {
  const { pathname } = new URL(request.url);
  if (pathname !== '/') return `${request.method} ${pathname.replace('/wardroom/v1', '')}`;
  return new URLSearchParams(await request.clone().text()).get('Action') ?? 'GetProducts';
}

/** Starts a fake provider until the test ends. */
export async function startTestProvider(
  server,
  { kind = 'wardroom', accountName = 'dev-test-secret', ...options } = {},
) {
  const requests = [];
  const overrides = new Map();
  const provider = await startFakeProvider({
    clock: server.clock,
    getTransitionMs: () => TRANSITION_MS,
    async interceptRequest(request, handleRequest) {
      const line = await getRequestLine(request);
      requests.push(line);
      return overrides.has(line) ? overrides.get(line)(handleRequest) : handleRequest();
    },
    ...options,
  });
  onTestFinished(provider.stop);
  const credentials = provider.getLinkInput(kind, accountName);
  const account = provider.getAccount(accountName);
  const getNowMs = () => server.clock.now().getTime();
  return {
    credentials,
    account,
    /** Maps a request line to a function that returns its response. */
    overrides,
    requests,
    countRequests: line => requests.filter(request => request === line).length,
    setListing: computers => overrides.set('GET /computers', () => Response.json({ computers })),
    getReport: name => account.computersById.get(name).getReport(getNowMs()),
    changeExternally: (name, action) =>
      account.computersById.get(name).beginAction(action, getNowMs(), 0),
  };
}
