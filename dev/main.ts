import path from 'node:path';
import { runProcess, waitForShutdownSignal } from '@wardroom/server/infrastructure/process';
import { createServer } from 'vite';
import { startDevBackend } from './backend';
import { ensureDatabase, getDatabaseName, getDatabaseUrl } from './postgres';
import { createPreviewConfig } from './preview-config';
import { Mailbox } from './stand-ins/mailbox';
import { TEST_LOGINS } from './test-logins';

await runProcess(async () => {
  // Registered first, so that Ctrl-C cannot leave a partial seed.
  const shutdownSignal = waitForShutdownSignal();
  const port = Number(process.env.PORT || 3000);
  const previewPort = Number(process.env.PREVIEW_PORT || 5173);
  const databaseName = getDatabaseName(getDatabaseUrl());
  const backend = await startDevBackend({
    port,
    providerPort: port + 1,
    databaseUrl: await ensureDatabase(databaseName),
    fileDirectory: path.resolve('.data', databaseName),
    environment: process.env,
    mailbox: new Mailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
  });
  const preview = await createServer(createPreviewConfig(backend, previewPort));
  await preview.listen();

  const logins = Object.values(TEST_LOGINS).map(({ email, role }) => `${email} (${role})`);
  console.log(`
Wardroom is running. Ctrl-C stops it.

  Preview        http://localhost:${previewPort}
  Server         ${backend.serverUrl}
  Fake provider  ${backend.providerUrl} (credentials are in the preview's panel)
  Test logins    ${logins.join('\n                 ')}
`);

  await shutdownSignal;
  await preview.close();
  await backend.stop();
});
