import { createDependencies } from './dependencies';
import type { ServerContext } from './domains/context';
import { parseConfig } from './infrastructure/config/config';
import { isDatabaseResponding } from './infrastructure/database/connection';
import { runProcess, waitForShutdownSignal } from './infrastructure/process';
import { SHUTDOWN_GRACE_PERIOD_MS, startServer } from './server';

/** A shutdown waits for the jobs in flight, and a query to a frozen database never ends. */
async function exitIfDatabaseFrozen({ database, logger }: ServerContext): Promise<void> {
  if (await isDatabaseResponding(database)) return;
  logger.error('shutdown aborted, because the database does not respond');
  process.exit(1);
}

await runProcess(async () => {
  const config = parseConfig(process.env);
  const server = await startServer(await createDependencies(config));
  const { logger } = server.context;
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.HOST, port: server.port }, 'server started');

  await shutdownSignal;
  setInterval(() => void exitIfDatabaseFrozen(server.context), SHUTDOWN_GRACE_PERIOD_MS).unref();
  await server.stop();
  logger.info('server stopped');
});
