// Runs the dev backend and a built preview on a new database, until the parent process disconnects.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProcess, waitForShutdownSignal } from '@wardroom/server/process';
import { build, preview } from 'vite';
import { startDevBackend } from '../../../dev/backend';
import { dropDatabase, ensureDatabase } from '../../../dev/postgres';
import { createPreviewConfig } from '../../../dev/preview-config';
import { Mailbox } from '../../../dev/stand-ins/mailbox';

await runProcess(async () => {
  const shutdown = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
  const databaseName = `wardroom_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const directory = await mkdtemp(path.join(tmpdir(), 'wardroom-e2e-'));
  try {
    const backend = await startDevBackend({
      port: 0,
      providerPort: 0,
      databaseUrl,
      fileDirectory: path.join(directory, 'files'),
      environment: {},
      mailbox: new Mailbox(),
    });
    const viteConfig = {
      ...createPreviewConfig(backend, 0),
      build: {
        outDir: path.join(directory, 'preview'),
        minify: false,
        reportCompressedSize: false,
      },
    };
    await build(viteConfig);
    const previewServer = await preview({ ...viteConfig, logLevel: 'silent' });
    const { serverUrl, providerUrl, controlUrl } = backend;
    process.send({
      serverUrl,
      providerUrl,
      controlUrl,
      previewUrl: previewServer.resolvedUrls.local[0],
    });

    await shutdown;
    await previewServer.close();
    await backend.stop();
  } finally {
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
  }
});
