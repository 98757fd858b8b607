import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import { describe, expect, it } from 'vitest';
import {
  listStoredFiles,
  requestLink,
  requestUpload,
  uploadAttachedImage,
  uploadFile,
} from '../../../../../test/factories/attachments';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { claimAttachment, deleteAttachments, loadAttachments } from './attachments';
import { createAttachmentsModule } from './module';

const server = await setUpTestServer();
const owner = await server.createUser();
const { deleteExpiredData, userData } = createAttachmentsModule(server.context);

const hasAttachment = async id => (await loadAttachments(server.context, [id])).has(id);

describe('claimAttachment', () => {
  function claimUpload(attachmentId, fields) {
    const claim = { attachmentId, ownerId: owner.id, purpose: 'message', ...fields };
    return claimAttachment(server.database, claim, server.clock.now());
  }

  it('succeeds when it is repeated', async () => {
    const { id } = await uploadFile(server, owner);
    await claimUpload(id);

    await expect(claimUpload(id)).resolves.toBeUndefined();
  });

  it('rejects the upload of another user', async () => {
    const { id } = await uploadFile(server, await server.createUser());

    await expect(claimUpload(id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects an upload with another purpose', async () => {
    const { id } = await uploadFile(server, owner);

    await expect(claimUpload(id, { purpose: 'avatar' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects an incomplete upload', async () => {
    const { id } = await requestUpload(owner);

    await expect(claimUpload(id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deletion', () => {
  it('deletes the original and the thumbnail', async () => {
    const { id } = await uploadAttachedImage(server, owner, 'receipt');

    await deleteAttachments(server.database, [id]);

    await expect.poll(() => listStoredFiles(server, id)).toEqual([]);
  });

  it('purges an unattached upload after 24 hours', async () => {
    const { id } = await uploadFile(server, owner);
    server.clock.advanceTime(DAY_MS);

    await deleteExpiredData();

    expect(await hasAttachment(id)).toBe(false);
    await expect.poll(() => listStoredFiles(server, id)).toEqual([]);
  });

  it('keeps an unattached upload for 23 hours', async () => {
    const { id } = await uploadFile(server, owner);
    server.clock.advanceTime(23 * HOUR_MS);

    await deleteExpiredData();

    expect(await hasAttachment(id)).toBe(true);
  });

  it('keeps an attached upload after 24 hours', async () => {
    const { id } = await uploadAttachedImage(server, owner, 'receipt');
    server.clock.advanceTime(DAY_MS);

    await deleteExpiredData();

    expect(await hasAttachment(id)).toBe(true);
  });

  it('purges the partial file of a crash, and not that of a running upload', async () => {
    const crashedPath = path.join(server.fileDirectory, 'crashed.partial');
    await writeFile(crashedPath, '');
    await utimes(crashedPath, new Date(0), new Date(0));
    await writeFile(path.join(server.fileDirectory, 'running.partial'), '');

    await deleteExpiredData();

    expect(await listStoredFiles(server, '.partial')).toEqual(['running.partial']);
  });
});

describe('user data', () => {
  it('exports attached files, decrypted', async () => {
    const user = await server.createUser();
    const { id, name, sizeBytes } = await uploadAttachedImage(server, user, 'receipt');

    const [entry] = await userData.exportUser(user.id);

    expect(entry.path).toBe(`files/${id}/${name}`);
    expect(await buffer(entry.openStream())).toHaveLength(sizeBytes);
  });

  it('hides the avatar as soon as the account is deleted', async () => {
    const user = await server.createUser();
    const { id } = await uploadAttachedImage(server, user, 'avatar');

    await userData.detachUser(server.database, user.id);

    await expect(requestLink(owner, id)).rejects.toMatchObject({ status: 404 });
  });

  it('leaves no row and no file after the purge', async () => {
    const user = await server.createUser();
    const { id } = await uploadAttachedImage(server, user, 'message');

    await userData.purgeUser(user.id);

    expect(await hasAttachment(id)).toBe(false);
    expect(await listStoredFiles(server, id)).toEqual([]);
  });
});
