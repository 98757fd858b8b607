import { afterAll, expect, it } from 'vitest';
import { Mailbox } from '../../../../../dev/stand-ins/mailbox';
import { createDirectConversation, storeMessage } from '../../../../../test/factories/chat';
import { sendChunks, startModelServer } from '../../../../../test/fakes/model-server';
import { startSmtpServer, UNKNOWN_RECIPIENT } from '../../../../../test/fakes/smtp-server';
import { createTemporaryStorage } from '../../../../../test/server/temporary-storage';
import { createTestEnvironment } from '../../../../../test/server/test-config';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { parseConfig } from '../../infrastructure/config/config';
import { connectDatabase } from '../../infrastructure/database/connection';
import { checkConfiguration } from './configuration-check';

const smtpServer = await startSmtpServer(new Mailbox());
const server = await setUpTestServer({ config: { SMTP_URL: smtpServer.url } });
afterAll(smtpServer.stop);

async function getResults(configOverrides) {
  const results = await checkConfiguration({ ...server.context.config, ...configOverrides });
  return Object.fromEntries(
    results.map(({ name, status, detail }) => [name, `${status}: ${detail}`]),
  );
}

async function configureModel(writeResponse) {
  const { url } = await startModelServer(writeResponse);
  return { AI_BASE_URL: url, AI_MODEL: 'small', AI_ZERO_RETENTION_CONFIRMED: true };
}

it('passes a working configuration', async () => {
  const aiConfig = await configureModel(response =>
    sendChunks(response, [{ delta: { content: 'OK' }, finish_reason: 'stop' }]).end(),
  );

  const { stores, ...results } = await getResults(aiConfig);

  expect(Object.values(results)).toEqual(Array(5).fill(expect.stringMatching(/^ok/)));
});

it.each([
  [
    'database',
    { DATABASE_URL: `${server.context.config.DATABASE_URL}_missing` },
    /does not exist; check DATABASE_URL/,
  ],
  ['files', { FILE_DIRECTORY: import.meta.filename }, /EEXIST.*check FILE_DIRECTORY/],
  ['mail', { OPERATOR_EMAIL: UNKNOWN_RECIPIENT }, /550 no such mailbox; check SMTP_URL/],
])('names the cause and the variable of a %s failure', async (name, configOverrides, expected) => {
  expect((await getResults(configOverrides))[name]).toMatch(expected);
});

it("names the model's error status", async () => {
  const aiConfig = await configureModel(response => response.writeHead(401).end());

  expect((await getResults(aiConfig)).model).toMatch(/^FAILED: 401.*AI_API_KEY/);
});

it('names a wrong encryption key', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  await storeMessage(server, sender, conversationId, { body: 'Hello' });
  const { ENCRYPTION_KEYS } = parseConfig(createTestEnvironment());

  expect((await getResults({ ENCRYPTION_KEYS })).keys).toMatch(/^FAILED: ENCRYPTION_KEYS lacks/);
});

it('warns about the variables that the app stores require', async () => {
  const { stores } = await getResults({
    APPLE_CLIENT_ID: 'app.wardroom',
    TERMS_URL: 'https://wardroom.example/terms',
  });

  expect(stores).toBe(
    'warning: the app stores require PRIVACY_POLICY_URL, SUPPORT_URL, APPLE_PRIVATE_KEY',
  );
});

it('passes an empty database without migrating it', async ({ onTestFinished }) => {
  const { databaseUrl, deleteStorage } = await createTemporaryStorage();
  const pool = connectDatabase(databaseUrl, server.context.logger).$client;
  onTestFinished(() => pool.end().then(deleteStorage));

  const { keys } = await getResults({ DATABASE_URL: databaseUrl });

  expect(keys).toMatch(/^ok/);
  expect((await pool.query("SELECT FROM pg_tables WHERE schemaname = 'public'")).rowCount).toBe(0);
});
