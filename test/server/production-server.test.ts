import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { getServerUrl } from '../../dev/signed-in-user';
import { Mailbox } from '../../dev/stand-ins/mailbox';
import { scripts } from '../../package.json';
import { signInByEmail } from '../factories/auth';
import { startSmtpServer } from '../fakes/smtp-server';
import { createTestEnvironment } from './test-config';

const databaseName = `wardroom_test_${randomBytes(6).toString('hex')}`;
const databaseUrl = await ensureDatabase(databaseName);
const fileDirectory = await mkdtemp(path.join(tmpdir(), 'wardroom-files-'));

beforeAll(() => promisify(execFile)('npm', ['run', 'build']));
afterAll(async () => {
  await dropDatabase(databaseName);
  await rm(fileDirectory, { recursive: true });
});

/** Runs the `start` script without npm, so that the exit status is the server's own. */
function spawnServer(variables) {
  const [command, ...commandArguments] = scripts.start.split(' ');
  const serverProcess = spawn(command, commandArguments, {
    env: {
      ...createTestEnvironment(),
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: fileDirectory,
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
  const mailbox = new Mailbox();
  const smtpServer = await startSmtpServer(mailbox);
  onTestFinished(smtpServer.stop);
  const serverProcess = spawnServer({ SMTP_URL: smtpServer.url });
  const anonymous = createApiClient(await waitForServerUrl(serverProcess));

  const { account } = await signInByEmail({ anonymous, mailbox }, 'maya@example.com');

  expect(account.email).toBe('maya@example.com');
});

it('exits with status 0 on SIGTERM', async () => {
  const serverProcess = spawnServer();
  await waitForServerUrl(serverProcess);

  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

it('refuses to start with a weak secret, and names the variable', async () => {
  const serverProcess = spawnServer({ TOKEN_SECRET: 'secret' });

  await expect(waitForServerUrl(serverProcess)).rejects.toThrow('TOKEN_SECRET');
});
