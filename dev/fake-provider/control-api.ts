import { providerKindSchema } from '@wardroom/contracts/computers';
import { Hono } from 'hono';
import { z } from 'zod';
import type { FakeProvider } from './server';

/** Without `accountName`, the outage affects every account. */
const outageSchema = z.object({ isDown: z.boolean(), accountName: z.string().optional() });
const computerChangeSchema = z.object({
  accountName: z.string(),
  computerName: z.string(),
  /** An action outside Wardroom. `force_stop` is a crash. */
  action: z.enum(['start', 'restart', 'force_stop']).optional(),
  ignoresShutdown: z.boolean().optional(),
  isBackingUp: z.boolean().optional(),
});

/** Causes what a user cannot, for the preview's panel and the browser tests. */
export function createProviderControlApi(provider: FakeProvider): Hono {
  const api = new Hono();

  api.get('/link-inputs/:kind/:accountName', http => {
    const kind = providerKindSchema.parse(http.req.param('kind'));
    return http.json(provider.getLinkInput(kind, http.req.param('accountName')));
  });

  api.post('/outage', async http => {
    const { accountName, isDown } = outageSchema.parse(await http.req.json());
    const accounts = accountName ? [provider.getAccount(accountName)] : provider.listAccounts();
    for (const account of accounts) account.isDown = isDown;
    return http.json(null);
  });

  api.post('/computer', async http => {
    const change = computerChangeSchema.parse(await http.req.json());
    const computer = provider.getAccount(change.accountName).computersById.get(change.computerName);
    if (!computer) return http.notFound();
    if (change.action) computer.beginAction(change.action, Date.now(), 0);
    if (change.ignoresShutdown !== undefined) computer.ignoresShutdown = change.ignoresShutdown;
    if (change.isBackingUp !== undefined) computer.lock = change.isBackingUp ? 'backup' : undefined;
    return http.json(null);
  });

  return api;
}

export function getProviderStatus(provider: FakeProvider): object {
  const accounts = provider.listAccounts();
  return {
    isDown: accounts.some(account => account.isDown),
    linkInputs: providerKindSchema.options.map(kind => provider.getLinkInput(kind, `dev-${kind}`)),
    computers: accounts.flatMap(account =>
      account.computers.map(computer => ({
        accountName: account.name,
        computerName: computer.definition.name,
        isRunning: computer.getReport(Date.now()).state === 'running',
        ignoresShutdown: computer.ignoresShutdown,
        isBackingUp: computer.lock === 'backup',
      })),
    ),
  };
}
