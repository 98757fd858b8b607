import { text } from 'node:stream/consumers';
import { SECOND_MS } from '@wardroom/contracts/common';
import pg from 'pg';
import { createDependencies, createFileStore } from '../../dependencies';
import { createConfiguredAiClient } from '../../infrastructure/ai/openai-client';
import { ConfigError, formatRootCause, type Config } from '../../infrastructure/config/config';
import { createConnectionOptions } from '../../infrastructure/database/connection';
import { checkFileStore } from '../../infrastructure/file-store/file-store';
import { renderMail } from '../../infrastructure/mail/layout';
import { createSmtpMailer } from '../../infrastructure/mail/mailer';
import { checkInstanceKeys, createInstance } from '../../instance';

const DATABASE_TIMEOUT_MS = 10 * SECOND_MS;
const MODEL_TIMEOUT_MS = 60 * SECOND_MS;
const STORE_VARIABLES = ['PRIVACY_POLICY_URL', 'TERMS_URL', 'SUPPORT_URL'] as const;

interface CheckOutcome {
  status: 'ok' | 'warning' | 'skipped' | 'FAILED';
  detail: string;
}

interface CheckResult extends CheckOutcome {
  name: string;
}

async function checkDatabase({ DATABASE_URL }: Config): Promise<CheckOutcome> {
  const client = new pg.Client({
    ...createConnectionOptions(DATABASE_URL),
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  await client.connect();
  const { rowCount } = await client
    .query(
      "SELECT WHERE has_database_privilege(current_database(), 'CREATE') AND NOT pg_is_in_recovery()",
    )
    .finally(() => client.end());
  if (rowCount === 0)
    throw new Error(`role ${client.user} cannot create schemas in ${client.database}`);
  return { status: 'ok', detail: `connected to ${client.database} as ${client.user}` };
}

async function checkFiles(config: Config): Promise<CheckOutcome> {
  await checkFileStore(await createFileStore(config));
  return { status: 'ok', detail: 'wrote, read and deleted a file' };
}

async function checkKeys(config: Config): Promise<CheckOutcome> {
  const instance = createInstance(await createDependencies(config));
  await checkInstanceKeys(instance).finally(() => instance.context.database.$client.end());
  return { status: 'ok', detail: 'no sampled value needs another key' };
}

/** Sends a message, because a server checks MAIL_FROM and the right to relay only then. */
async function checkMail(config: Config): Promise<CheckOutcome> {
  const mail = await renderMail({
    to: config.OPERATOR_EMAIL,
    subject: 'Wardroom can send e-mail',
    heading: 'E-mail works',
    paragraphs: [`The configuration check of ${config.PUBLIC_URL} sent this message.`],
  });
  await createSmtpMailer(config).sendMail(mail);
  return { status: 'ok', detail: `the mail server accepted a message to ${config.OPERATOR_EMAIL}` };
}

async function checkModel(config: Config): Promise<CheckOutcome> {
  const aiClient = createConfiguredAiClient(config);
  if (!config.AI_BASE_URL)
    return { status: 'skipped', detail: 'AI_BASE_URL is not set, so AI is off' };
  if (!aiClient)
    return { status: 'warning', detail: 'AI_ZERO_RETENTION_CONFIRMED is not true, so AI is off' };
  const messages = [{ role: 'user', content: 'Reply with the word OK.' } as const];
  await text(aiClient.streamReply(messages, AbortSignal.timeout(MODEL_TIMEOUT_MS)));
  return { status: 'ok', detail: `${config.AI_MODEL} replied` };
}

function checkStoreRules(config: Config): CheckOutcome {
  const unsetNames: string[] = STORE_VARIABLES.filter(name => !config[name]);
  if (config.APPLE_CLIENT_ID && !config.APPLE_PRIVATE_KEY) unsetNames.push('APPLE_PRIVATE_KEY');
  if (unsetNames.length === 0) return { status: 'ok', detail: 'their variables are set' };
  return { status: 'warning', detail: `the app stores require ${unsetNames.join(', ')}` };
}

async function runCheck(
  name: string,
  variableNames: string,
  check: Promise<CheckOutcome>,
): Promise<CheckResult> {
  try {
    return { name, ...(await check) };
  } catch (error) {
    const detail =
      error instanceof ConfigError
        ? error.message
        : `${formatRootCause(error)}; check ${variableNames}`;
    return { name, status: 'FAILED', detail };
  }
}

/** Applies no migration, so it can run with a new release beside the servers of the previous one. */
export async function checkConfiguration(config: Config): Promise<CheckResult[]> {
  const [database, files, mail, model] = await Promise.all([
    runCheck('database', 'DATABASE_URL', checkDatabase(config)),
    runCheck('files', 'FILE_DIRECTORY', checkFiles(config)),
    runCheck('mail', 'SMTP_URL, MAIL_FROM and OPERATOR_EMAIL', checkMail(config)),
    runCheck('model', 'AI_BASE_URL, AI_API_KEY and AI_MODEL', checkModel(config)),
  ]);
  const keys: CheckResult =
    database.status === 'ok' && files.status === 'ok'
      ? await runCheck('keys', 'ENCRYPTION_KEYS', checkKeys(config))
      : { name: 'keys', status: 'skipped', detail: 'needs the database and the files' };
  return [database, files, keys, mail, model, { name: 'stores', ...checkStoreRules(config) }];
}
