// Runs the dev backend and a built preview on a new database, until the parent process disconnects.
import { once } from 'node:events';
import path from 'node:path';
import { runProcess, waitForShutdownSignal } from '@wardroom/server/infrastructure/process';
import { build, preview } from 'vite';
import { startDevBackend } from '../../../dev/backend';
import { createPreviewConfig } from '../../../dev/preview-config';
import { Mailbox } from '../../../dev/stand-ins/mailbox';
import { createTemporaryStorage } from '../../server/temporary-storage';

await runProcess(async () => {
  const shutdown = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
  const { databaseUrl, directory, deleteStorage } = await createTemporaryStorage();
  try {
    const backend = await startDevBackend({
      port: 0,
      providerPort: 0,
      databaseUrl,
      fileDirectory: path.join(directory, 'files'),
      environment: {},
      mailbox: new Mailbox(),
      // No test can then reach a public cloud's default endpoint.
      resolveHost: async () => [],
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
    await deleteStorage();
  }
});
