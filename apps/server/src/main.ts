import { createDependencies } from './dependencies';
import { parseConfig } from './infrastructure/config/config';
import { runProcess, waitForShutdownSignal } from './infrastructure/process';
import { SHUTDOWN_GRACE_PERIOD_MS, startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = SHUTDOWN_GRACE_PERIOD_MS + 5000;

await runProcess(async () => {
  const config = parseConfig(process.env);
  const server = await startServer(await createDependencies(config));
  const { logger } = server.context;
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.HOST, port: server.port }, 'server started');

  await shutdownSignal;
  // A query to a frozen database never ends, and `stop` waits for it.
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
  logger.info('server stopped');
});
