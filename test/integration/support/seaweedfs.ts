import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { findFreePort, setUpExternalServer } from './external-server';

const CREDENTIALS = { accessKeyId: 'wardroom', secretAccessKey: 'test/secret+key' };

/** Starts SeaweedFS on loopback with one bucket, and returns the server's variables for it. */
export async function setUpSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'wardroom-s3-'));
  afterAll(() => rm(directory, { recursive: true, maxRetries: 3 }));
  const options = {
    ip: '127.0.0.1',
    dir: directory,
    s3: true,
    's3.port.iceberg': 0,
    'master.volumeSizeLimitMB': 64,
    'master.electionTimeout': '1s',
    'volume.max': 32,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    options[`${service}.port`] = await findFreePort();
    options[`${service}.port.grpc`] = await findFreePort();
  }
  const bucketUrl = `http://127.0.0.1:${options['s3.port']}/wardroom`;
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  setUpExternalServer('weed', ['server', ...flags], {
    readyUrl: bucketUrl,
    environment: {
      AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
  });

  async function createBucket() {
    const client = new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 });
    expect((await client.fetch(bucketUrl, { method: 'PUT' })).status).toBe(200);
  }
  beforeAll(() => vi.waitFor(createBucket, { timeout: 60_000, interval: 500 }));

  return {
    S3_URL: bucketUrl,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
}
