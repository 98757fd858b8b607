import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { AwsClient } from 'aws4fetch';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { Config } from '../config/config';
import { waitWithTimeout } from '../timeout';
import { parseXml } from '../xml';
import type { FileStore } from './file-store';
import { ignoreMissingFile } from './stale-files';

/** The protocol's minimum. A write holds about this much in memory. */
export const PART_BYTES = 5 * 1024 * 1024;
const RETRY_COUNT = 3;
/** `fetch` alone waits 5 minutes for the response headers. */
export const RESPONSE_TIMEOUT_MS = MINUTE_MS;

const errorSchema = z.object({ Error: z.object({ Code: z.string() }) });
const newUploadSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string() }),
});
const uploadListSchema = z.object({
  ListMultipartUploadsResult: z.object({
    Upload: z
      .array(z.object({ Key: z.string(), UploadId: z.string(), Initiated: z.string().optional() }))
      .default([]),
  }),
});

type S3Config = Pick<Config, 'S3_URL' | 'S3_REGION' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY'>;

type SendRequest = (
  method: string,
  key: string,
  query?: Record<string, string>,
  body?: Buffer | string,
) => Promise<Response>;

class S3Error extends Error {
  readonly code: string;

  constructor(status: number, errorCode = 'an unknown error') {
    super(`the S3 server returned ${status} with ${errorCode}`);
    this.code = errorCode === 'NoSuchKey' ? 'ENOENT' : errorCode;
  }
}

/** Also rejects for an error in the body of a 200, which completing an upload can return. */
async function parseResponse(response: Response): Promise<unknown> {
  const document = await parseXml(await response.text());
  const errorCode = errorSchema.safeParse(document).data?.Error.Code;
  if (errorCode || !response.ok) throw new S3Error(response.status, errorCode);
  return document;
}

function createRequestSender(config: S3Config): SendRequest {
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    region: config.S3_REGION,
    service: 's3',
    retries: RETRY_COUNT,
  });
  return async (method, key, query, body) => {
    const objectUrl = new URL(key, config.S3_URL?.replace(/\/*$/, '/'));
    objectUrl.search = new URLSearchParams(query).toString();
    const request = client.fetch(objectUrl.href, { method, body, redirect: 'manual' });
    if (!(await waitWithTimeout(request, RESPONSE_TIMEOUT_MS)))
      throw new Error(`no response from the S3 server in ${RESPONSE_TIMEOUT_MS} ms`);
    const response = await request;
    if (!response.ok) await parseResponse(response);
    return response;
  };
}

/** Every part but the last has exactly `PART_BYTES`, as Cloudflare R2 requires. */
async function* splitIntoParts(
  content: AsyncIterable<Buffer>,
): AsyncGenerator<{ bytes: Buffer; isLast: boolean }> {
  let chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of content) {
    chunks.push(chunk);
    byteCount += chunk.length;
    while (byteCount > PART_BYTES) {
      const bytes = Buffer.concat(chunks);
      yield { bytes: bytes.subarray(0, PART_BYTES), isLast: false };
      chunks = [bytes.subarray(PART_BYTES)];
      byteCount -= PART_BYTES;
    }
  }
  yield { bytes: Buffer.concat(chunks), isLast: true };
}

/** The length of `content` is unknown, so anything longer than one part is a multipart upload. */
async function putObject(
  sendRequest: SendRequest,
  key: string,
  content: AsyncIterable<Buffer>,
): Promise<void> {
  let uploadId: string | undefined;
  const partElements: string[] = [];
  try {
    for await (const { bytes, isLast } of splitIntoParts(content)) {
      if (isLast && !uploadId) {
        await sendRequest('PUT', key, {}, bytes);
        return;
      }
      uploadId ??= await createUpload(sendRequest, key);
      const partNumber = String(partElements.length + 1);
      const { headers } = await sendRequest('PUT', key, { uploadId, partNumber }, bytes);
      const etag = headers.get('ETag');
      partElements.push(`<Part><PartNumber>${partNumber}</PartNumber><ETag>${etag}</ETag></Part>`);
      if (isLast) {
        const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
        await parseResponse(await sendRequest('POST', key, { uploadId }, body));
      }
    }
  } catch (error) {
    // When this fails too, `deletePartialFiles` removes the parts.
    if (uploadId) await Promise.allSettled([sendRequest('DELETE', key, { uploadId })]);
    throw error;
  }
}

async function createUpload(sendRequest: SendRequest, key: string): Promise<string> {
  const document = await parseResponse(await sendRequest('POST', key, { uploads: '' }));
  return newUploadSchema.parse(document).InitiateMultipartUploadResult.UploadId;
}

export function createS3FileStore(config: S3Config, clock: Clock): FileStore {
  const sendRequest = createRequestSender(config);
  return {
    variableName: 'S3_URL',
    writeFile: (key, content) => putObject(sendRequest, key, content),
    async *readFile(key) {
      const { body } = await sendRequest('GET', key);
      for await (const chunk of body ?? []) yield Buffer.from(chunk as Uint8Array);
    },
    async deleteFile(key) {
      // Amazon S3 returns 204 for a missing key, and some other servers return NoSuchKey.
      await sendRequest('DELETE', key).catch(ignoreMissingFile);
    },
    async deletePartialFiles() {
      const document = await parseResponse(await sendRequest('GET', '', { uploads: '' }));
      for (const upload of uploadListSchema.parse(document).ListMultipartUploadsResult.Upload) {
        const ageMs = upload.Initiated ? clock.now().getTime() - Date.parse(upload.Initiated) : 0;
        if (ageMs > DAY_MS) await sendRequest('DELETE', upload.Key, { uploadId: upload.UploadId });
      }
    },
  };
}
