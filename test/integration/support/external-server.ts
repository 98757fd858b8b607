import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import { afterAll, beforeAll, vi } from 'vitest';

export async function findFreePort() {
  const server = createServer();
  const port = await listenOnPort(server, 0, '127.0.0.1');
  await once(server.close(), 'close');
  return port;
}

/**
 * Runs `command` from PATH during the file's tests, which begin when `readyUrl` responds. A missing
 * command fails them.
 */
export function setUpExternalServer(command, commandArguments, { readyUrl, environment }) {
  let child;
  afterAll(() => child.kill('SIGKILL'));
  beforeAll(async () => {
    child = spawn(command, commandArguments, {
      env: { ...process.env, ...environment },
      stdio: 'ignore',
    });
    await once(child, 'spawn').catch(cause => {
      throw new Error(`command ${command} is not on PATH; .ci/run installs it`, { cause });
    });
    await vi.waitFor(() => fetch(readyUrl), { timeout: 90_000, interval: 250 });
  });
}
