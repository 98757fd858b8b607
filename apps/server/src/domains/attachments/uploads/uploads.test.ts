import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SIGNED_URL_LIFETIME_MS } from '@wardroom/contracts/attachments';
import { describe, expect, it, vi } from 'vitest';
import {
  createJpeg,
  generateBytes,
  MP4_BYTES,
  PDF_BYTES,
} from '../../../../../../test/factories/attachment-files';
import {
  downloadFile,
  listStoredFiles,
  putContent,
  requestUpload,
  uploadFile,
} from '../../../../../../test/factories/attachments';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { findAttachmentRow } from '../rows';
import { createAttachmentsUserDataHandler } from '../user-data';

const server = await setUpTestServer();
const user = await server.createUser();

describe('size limit', () => {
  it('accepts a file of 100,000,000 bytes', async () => {
    const { uploadUrl } = await requestUpload(user, { sizeBytes: 100_000_000 });

    const attachment = await putContent(server, uploadUrl, generateBytes(100_000_000));

    expect(attachment.sizeBytes).toBe(100_000_000);
  });

  it.each([100_000_001, Number.MAX_SAFE_INTEGER])(
    'returns 413 for a declared size of %i bytes',
    async sizeBytes => {
      await expect(requestUpload(user, { sizeBytes })).rejects.toMatchObject({
        status: 413,
        code: 'attachment_too_large',
      });
    },
  );

  it('returns 413 for a stream that is one byte longer than declared', async () => {
    const { uploadUrl } = await requestUpload(user, { sizeBytes: 2_000_000 });

    const upload = putContent(server, uploadUrl, generateBytes(2_000_001));

    await expect(upload).rejects.toMatchObject({ status: 413 });
  });

  it('rejects a stream that is shorter than declared', async () => {
    const { uploadUrl } = await requestUpload(user, { sizeBytes: 1000 });

    const upload = putContent(server, uploadUrl, generateBytes(999));

    await expect(upload).rejects.toMatchObject({ status: 400 });
  });

  it('accepts an empty file', async () => {
    const { id } = await uploadFile(server, user, { content: Buffer.alloc(0) });

    expect((await downloadFile(server, user, id)).content).toHaveLength(0);
  });
});

describe('upload URL', () => {
  it('accepts one of two concurrent uploads', async () => {
    const { uploadUrl } = await requestUpload(user);

    const results = await Promise.allSettled([
      putContent(server, uploadUrl, PDF_BYTES),
      putContent(server, uploadUrl, PDF_BYTES),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('expires after 15 minutes', async () => {
    const { uploadUrl } = await requestUpload(user);
    server.clock.advanceTime(SIGNED_URL_LIFETIME_MS);

    await expect(putContent(server, uploadUrl, PDF_BYTES)).rejects.toMatchObject({ status: 403 });
  });

  it('returns 404 when its owner is purged during the upload', async () => {
    const owner = await server.createUser();
    const { fileStore } = server.context;
    const { writeFile } = fileStore;
    vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (key, content) => {
      await writeFile(key, content);
      await createAttachmentsUserDataHandler(server.context).purgeUser(owner.id);
    });

    await expect(uploadFile(server, owner)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('leaves no file after an upload that is cancelled at 40%', async () => {
    const { id, uploadUrl } = await requestUpload(user, { sizeBytes: 1_000_000 });
    const controller = new AbortController();
    async function* sendUntilAborted() {
      yield* generateBytes(400_000);
      await once(controller.signal, 'abort');
    }
    const upload = putContent(server, uploadUrl, sendUntilAborted(), controller.signal);
    await expect.poll(() => listStoredFiles(server, '.partial')).toHaveLength(1);

    controller.abort();

    await expect(upload).rejects.toThrow('aborted');
    await expect.poll(() => listStoredFiles(server, '.partial')).toEqual([]);
    expect(await listStoredFiles(server, id)).toEqual([]);
  });
});

describe('documents', () => {
  it('keeps the name', async () => {
    const attachment = await uploadFile(server, user, { name: 'Café 東京 (v2).pdf' });

    expect(attachment.name).toBe('Café 東京 (v2).pdf');
  });

  it('keeps the bytes of a photo that is sent as a document', async () => {
    const content = await createJpeg(3000, 100);

    const { id } = await uploadFile(server, user, { kind: 'document', content });

    expect((await downloadFile(server, user, id)).content).toEqual(content);
  });

  it('takes the type from the bytes, not from the name', async () => {
    const attachment = await uploadFile(server, user, { name: 'photo.png', content: PDF_BYTES });

    expect(attachment.mime).toBe('application/pdf');
  });

  it.each([
    ['../../notes.txt', '.._.._notes.txt'],
    ['..', '_'],
    ['C:\\notes.txt', 'C__notes.txt'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
  ])('stores the name %j as %j', async (name, expectedName) => {
    expect((await uploadFile(server, user, { name })).name).toBe(expectedName);
  });

  it('stores the content encrypted', async () => {
    const { id } = await uploadFile(server, user, { content: Buffer.from('content-marker') });

    const [fileName] = await listStoredFiles(server, id);
    const storedText = await readFile(path.join(server.fileDirectory, fileName), 'latin1');
    expect(storedText).not.toContain('content-marker');
  });

  it('stores the name encrypted', async () => {
    const { id } = await uploadFile(server, user, { name: 'name-marker.pdf' });

    const row = await findAttachmentRow(server.database, id);
    expect(Object.values(row).join()).not.toContain('name-marker');
  });
});

describe('videos', () => {
  const videoFields = { kind: 'video', width: 1280, height: 720, durationSec: 12 };
  const requestVideoUpload = () =>
    requestUpload(user, { ...videoFields, sizeBytes: MP4_BYTES.length });

  it('keeps the declared dimensions and duration', async () => {
    const attachment = await uploadFile(server, user, { ...videoFields, content: MP4_BYTES });

    expect(attachment).toMatchObject({ ...videoFields, mime: 'video/mp4', hasThumbnail: false });
  });

  it('serves the poster as the thumbnail', async () => {
    const { id, uploadUrl, posterUploadUrl } = await requestVideoUpload();

    await putContent(server, posterUploadUrl, await createJpeg());
    await putContent(server, uploadUrl, MP4_BYTES);

    const { headers } = await downloadFile(server, user, id, 'thumbnail');
    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('returns 413 for a poster of more than 5,000,000 bytes', async () => {
    const { posterUploadUrl } = await requestUpload(await server.createUser(), { kind: 'video' });

    const upload = putContent(server, posterUploadUrl, Buffer.alloc(5_000_001));

    await expect(upload).rejects.toMatchObject({ status: 413 });
  });

  it('rejects a poster once the video is uploaded', async () => {
    const { uploadUrl, posterUploadUrl } = await requestVideoUpload();
    await putContent(server, uploadUrl, MP4_BYTES);

    const upload = putContent(server, posterUploadUrl, await createJpeg());

    await expect(upload).rejects.toMatchObject({ status: 403 });
  });

  it('stores a declared video as a document when its bytes are not a video', async () => {
    const attachment = await uploadFile(server, user, { ...videoFields, content: PDF_BYTES });

    expect(attachment).toMatchObject({ kind: 'document', width: null, durationSec: null });
  });
});
