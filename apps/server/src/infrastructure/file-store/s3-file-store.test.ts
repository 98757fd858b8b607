import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { systemClock } from '../clock';
import { listenOnPort } from '../http/listen';
import { checkFileStore } from './file-store';
import { createS3FileStore, RESPONSE_TIMEOUT_MS } from './s3-file-store';

// These cover a faulty server. `test/integration` runs the store's contract against SeaweedFS.

async function startS3Server(handleRequest) {
  const server = createServer(handleRequest);
  const port = await listenOnPort(server, 0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  const config = {
    S3_URL: `http://127.0.0.1:${port}/bucket`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
  return createS3FileStore(config, systemClock);
}

it('names the cause of a connection failure at start-up', async () => {
  const fileStore = await startS3Server(request => request.socket.resetAndDestroy());

  await expect(checkFileStore(fileStore)).rejects.toThrow(/S3_URL: .*ECONNRESET/);
});

it('times out when the server never responds', async () => {
  const fileStore = await startS3Server();
  vi.useFakeTimers();

  const deletion = fileStore.deleteFile('key');
  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS).useRealTimers();

  await expect(deletion).rejects.toThrow('no response from the S3 server in 60000 ms');
});

it('deletes a missing file although the server returns NoSuchKey', async () => {
  const fileStore = await startS3Server((_request, response) =>
    response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>'),
  );

  await expect(fileStore.deleteFile('key')).resolves.toBeUndefined();
});
