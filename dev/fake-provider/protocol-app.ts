import { randomUUID } from 'node:crypto';
import { actionKindSchema } from '@wardroom/contracts/computers';
import type { Clock } from '@wardroom/server/infrastructure/clock';
import { Hono } from 'hono';
import type { FakeAccount } from './account';

interface ProtocolOptions {
  clock: Clock;
  getTransitionMs: () => number;
  findAccount: (token: string) => FakeAccount | undefined;
}

interface ProtocolEnvironment {
  Variables: { account: FakeAccount; nowMs: number };
}

/** Serves the protocol that docs/providers.md specifies. */
export function createProtocolApp({
  clock,
  getTransitionMs,
  findAccount,
}: ProtocolOptions): Hono<ProtocolEnvironment> {
  const app = new Hono<ProtocolEnvironment>().basePath('/wardroom/v1');

  app.use(async (http, next) => {
    const account = findAccount(
      http.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '',
    );
    if (!account) return http.json({ message: 'The token is not valid.' }, 401);
    if (account.isDown) return http.json({ message: 'The service is unavailable.' }, 503);
    http.set('account', account);
    http.set('nowMs', clock.now().getTime());
    return next();
  });

  app.get('/computers', http => {
    const computers = [...http.var.account.computersById.values()];
    return http.json({ computers: computers.map(computer => computer.getReport(http.var.nowMs)) });
  });

  app.get('/computers/:id', http => {
    const computer = http.var.account.computersById.get(http.req.param('id'));
    return computer ? http.json(computer.getReport(http.var.nowMs)) : http.notFound();
  });

  app.get('/computers/:id/cpu-history', http => {
    const computer = http.var.account.computersById.get(http.req.param('id'));
    return computer
      ? http.json({ samples: computer.getCpuHistory(http.var.nowMs) })
      : http.notFound();
  });

  app.post('/computers/:id/:action', http => {
    const { account, nowMs } = http.var;
    const computer = account.computersById.get(http.req.param('id'));
    const action = actionKindSchema.safeParse(http.req.param('action')).data;
    if (!computer || !action) return http.notFound();
    const refusalReason = computer.getRefusalReason(action, nowMs);
    if (refusalReason) return http.json({ message: refusalReason }, 409);

    computer.beginAction(action, nowMs, getTransitionMs());
    const taskId = randomUUID();
    account.taskEndTimesMs.set(taskId, computer.transitionEndMs);
    return http.json({ taskId }, 202);
  });

  app.get('/tasks/:id', http => {
    const endMs = http.var.account.taskEndTimesMs.get(http.req.param('id'));
    if (endMs === undefined) return http.notFound();
    return http.json({ status: http.var.nowMs < endMs ? 'running' : 'succeeded' });
  });

  return app;
}
