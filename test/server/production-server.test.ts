import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { getServerUrl } from '../../dev/signed-in-user';
import { Mailbox } from '../../dev/stand-ins/mailbox';
import { scripts } from '../../package.json';
import { signInByEmail } from '../factories/auth';
import { startDatabaseProxy } from '../fakes/database-proxy';
import { startSmtpServer } from '../fakes/smtp-server';
import { createTemporaryStorage } from './temporary-storage';
import { createTestEnvironment } from './test-config';

const { databaseUrl, directory, deleteStorage } = await createTemporaryStorage();
const mailbox = new Mailbox();
const smtpServer = await startSmtpServer(mailbox);

beforeAll(() => promisify(execFile)('npm', ['run', 'build']));
afterAll(() => Promise.all([smtpServer.stop(), deleteStorage()]));

/** Runs the `start` script in a shell, as npm does. */
function spawnServer(variables) {
  const serverProcess = spawn('sh', ['-c', scripts.start], {
    env: {
      ...createTestEnvironment(),
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: directory,
      SMTP_URL: smtpServer.url,
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  return serverProcess;
}

async function waitForServerUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const logEntry = JSON.parse(line);
    if (logEntry.msg === 'server started') return getServerUrl(logEntry);
  }
  throw new Error(`the server exited during start-up: ${await text(serverProcess.stderr)}`);
}

it('signs a user in with a code sent over SMTP', async () => {
  const anonymous = createApiClient(await waitForServerUrl(spawnServer()));

  const { account } = await signInByEmail({ anonymous, mailbox }, 'maya@example.com');

  expect(account.email).toBe('maya@example.com');
});

it('exits with status 0 on SIGTERM', async () => {
  const serverProcess = spawnServer();
  await waitForServerUrl(serverProcess);

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

it('fails to start with a weak secret, and names the variable', async () => {
  const serverProcess = spawnServer({ TOKEN_SECRET: 'secret' });

  await expect(waitForServerUrl(serverProcess)).rejects.toThrow('TOKEN_SECRET');
});

async function spawnServerOnFrozenDatabase() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const serverProcess = spawnServer({ DATABASE_URL: proxy.url });
  const url = await waitForServerUrl(serverProcess);
  proxy.freezeConnections();
  return { serverProcess, healthResponse: await fetch(`${url}/health`) };
}

it('fails its health check when the database is frozen', async () => {
  const { healthResponse } = await spawnServerOnFrozenDatabase();

  expect(healthResponse.status).toBe(500);
});

it('exits with status 1 on SIGTERM when the database is frozen', { timeout: 60_000 }, async () => {
  const { serverProcess } = await spawnServerOnFrozenDatabase();

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([1, null]);
});
